import type { BookingListItem, HomeResponse, ReminderResponse } from '@/api/generated';
import { isVisitMissed } from '@/features/bookings/schedule';
import { countDaysUntil, formatDate } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

/** The text beside Home's illustration: a number of days or a short title, above a caption. */
export type Headline = { caption: string } & ({ dayCount: number } | { title: string });

function buildVisitHeadline(booking: BookingListItem): Headline {
  const { t } = i18n;
  const dayCount = countDaysUntil(booking.date);
  if (booking.status === 'in_progress') {
    return { title: t('home.headline.started'), caption: t('home.headline.reportPending') };
  }
  if (isVisitMissed(booking)) {
    const date = formatDate(booking.date, 'short');
    return { title: t('home.headline.delayed'), caption: t('home.headline.notStarted', { date }) };
  }
  if (dayCount <= 1) {
    const title = t(dayCount === 0 ? 'common.dates.today' : 'common.dates.tomorrow');
    return { title, caption: t('home.headline.isNextVisit') };
  }
  return { dayCount, caption: t('home.headline.untilVisit') };
}

function buildReminderHeadline({ dueDate, serviceKind }: ReminderResponse): Headline {
  const { t } = i18n;
  const dayCount = countDaysUntil(dueDate);
  const service = t(`common.serviceKinds.${serviceKind}`).toLowerCase();
  if (dayCount === 0) {
    return { title: t('common.dates.today'), caption: t('home.headline.isDue', { service }) };
  }
  const caption = t(dayCount < 0 ? 'home.headline.sinceDue' : 'home.headline.untilDue', {
    service,
  });
  return { dayCount: Math.abs(dayCount), caption };
}

export function buildHeadline({ nextBooking, reminders }: HomeResponse): Headline {
  if (nextBooking) return buildVisitHeadline(nextBooking);
  if (reminders[0]) return buildReminderHeadline(reminders[0]);
  return { title: i18n.t('home.headline.ready'), caption: i18n.t('home.headline.bookFirstVisit') };
}
