import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { Notice } from '@/shared/components';

import { describeChangeDeadline, isVisitMissed } from '../schedule';

/** Tells the customer what can still change before the visit, or that it did not happen. */
export function StatusNotice({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const { status } = booking;
  if (status !== 'requested' && status !== 'assigned') return null;
  if (isVisitMissed(booking)) {
    const date = formatDate(booking.date, 'shortWithWeekday');
    return <Notice tone="warning" message={t(`bookings.detail.missed.${status}`, { date })} />;
  }
  const message = booking.canCancel
    ? describeChangeDeadline(booking.changeDeadline)
    : t('bookings.detail.deadlinePassed');
  return <Notice tone="info" message={message} />;
}
