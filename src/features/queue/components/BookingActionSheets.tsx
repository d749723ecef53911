import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminBookingDetail } from '@/api/generated';
import { CancelBookingSheet } from '@/features/bookings/components/CancelBookingSheet';
import { showToast } from '@/lib/toast';
import { ReasonSheet } from '@/shared/components';

import { AssignSheet } from './AssignSheet';
import { useResolveEscalations, useRevertStart } from '../hooks/useDispatchActions';

interface ActionSheetProps {
  booking: AdminBookingDetail;
  onClose: () => void;
}

function RevertStartSheet({ booking, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const reversion = useRevertStart(booking.id);
  const returnsToQueue = !booking.providerVerified || !booking.providerName;
  const finishReversion = (): void => {
    showToast(t('queue.revert.done'));
    onClose();
  };
  return (
    <ReasonSheet
      title={t('queue.revert.title')}
      message={t(returnsToQueue ? 'queue.revert.toQueue' : 'queue.revert.toProvider')}
      fieldLabel={t('queue.revert.reason')}
      suggestions={[t('queue.revert.byMistake'), t('queue.revert.unfinished')]}
      confirmLabel={t('queue.revert.action')}
      mutation={reversion}
      onConfirm={(reason) => reversion.mutate({ reason }, { onSuccess: finishReversion })}
      onClose={onClose}
    />
  );
}

function ResolveSheet({ booking, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  // An escalation that arrives while the admin writes the note stays open.
  const [escalations] = useState(booking.escalations);
  const resolution = useResolveEscalations(booking.id);
  const finishResolution = (): void => {
    showToast(t('queue.resolve.done'));
    onClose();
  };
  return (
    <ReasonSheet
      title={t('queue.resolve.title')}
      message={t('queue.resolve.message')}
      fieldLabel={t('queue.resolve.note')}
      suggestions={[t('queue.resolve.calledCustomer'), t('queue.resolve.calledProvider')]}
      confirmLabel={t('queue.resolve.confirm')}
      mutation={resolution}
      onConfirm={(note) =>
        resolution.mutate({ note, escalations }, { onSuccess: finishResolution })
      }
      onClose={onClose}
    />
  );
}

export const ACTION_SHEETS = {
  assign: AssignSheet,
  cancel: CancelBookingSheet,
  revert: RevertStartSheet,
  resolve: ResolveSheet,
};

export type BookingAction = keyof typeof ACTION_SHEETS;
