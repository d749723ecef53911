import type { BookingListItem } from '@/api/generated';
import { countDaysUntil } from '@/lib/dates';

/** Whether the booked date has passed without the visit starting. */
export function isVisitMissed({ status, date }: Pick<BookingListItem, 'status' | 'date'>): boolean {
  return (status === 'requested' || status === 'assigned') && countDaysUntil(date) < 0;
}
