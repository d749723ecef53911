import type { ServiceKind } from '@/api/generated';
import { countDaysUntil, formatDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

// Equals the window of the server's `due` filter.
const DUE_SOON_DAYS = 14;

/** Also true for a past date. */
export function isDueSoon(dueDate: string): boolean {
  return countDaysUntil(dueDate) <= DUE_SOON_DAYS;
}

/** "Cleaning due in 6 days", "Cleaning 3 days overdue" or "Cleaning due on 20 April". */
export function describeDueDate(serviceKind: ServiceKind, dueDate: string): string {
  const service = i18n.t(`common.serviceKinds.${serviceKind}`);
  const dayCount = countDaysUntil(dueDate);
  if (dayCount < 0) return i18n.t('sites.due.overdue', { service, count: -dayCount });
  if (dayCount === 0) return i18n.t('sites.due.today', { service });
  if (isDueSoon(dueDate)) return i18n.t('sites.due.soon', { service, count: dayCount });
  return i18n.t('sites.due.later', { service, date: formatDate(dueDate, 'long') });
}
