import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';
import { ReasonSheet } from '@/shared/components';

import { useCancelBooking } from '../hooks/useBookingActions';

const CUSTOMER_REASONS = ['plansChanged', 'bookedByMistake', 'alreadyDone'] as const;
const ADMIN_REASONS = ['customerAsked', 'noProvider', 'weather'] as const;

interface CancelBookingSheetProps {
  booking: BookingListItem;
  /** Also called after the booking is cancelled. */
  onClose: () => void;
}

export function CancelBookingSheet({ booking, onClose }: CancelBookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useSession().role === 'admin';
  const cancellation = useCancelBooking(booking.id);
  const reasons = isAdmin ? ADMIN_REASONS : CUSTOMER_REASONS;
  const finishCancellation = (): void => {
    showToast(t('bookings.cancel.done'));
    onClose();
  };
  return (
    <ReasonSheet
      destructive
      title={t('bookings.cancel.title')}
      message={t('bookings.cancel.message', {
        service: booking.serviceName,
        site: booking.siteName,
        date: formatDate(booking.date, 'shortWithWeekday'),
      })}
      fieldLabel={t('bookings.cancel.reason')}
      suggestions={reasons.map((reason) => t(`bookings.cancel.reasons.${reason}`))}
      confirmLabel={t('bookings.cancel.action')}
      cancelLabel={t('bookings.cancel.keep')}
      mutation={cancellation}
      onConfirm={(reason) => cancellation.mutate({ reason }, { onSuccess: finishCancellation })}
      onClose={onClose}
    />
  );
}
