import type { BookingListItem } from '@/api/generated';
import { countDaysUntil, formatDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

/** Whether the booked date has passed without the visit starting. */
export function isVisitMissed({ status, date }: Pick<BookingListItem, 'status' | 'date'>): boolean {
  return (status === 'requested' || status === 'assigned') && countDaysUntil(date) < 0;
}

/** `changeDeadline` belongs to the earliest visit, and is null when that is too close to change. */
export function describeChangeDeadline(changeDeadline: string | null, visitCount = 1): string {
  if (changeDeadline === null) return i18n.t('bookings.schedule.noChanges');
  const date = formatDate(changeDeadline, 'shortWithWeekday');
  return i18n.t('bookings.schedule.deadline', { date, count: visitCount });
}
