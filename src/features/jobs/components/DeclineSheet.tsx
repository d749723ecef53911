import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { declineBooking } from '@/api/generated';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { showToast } from '@/lib/toast';
import { ReasonSheet } from '@/shared/components';

const SUGGESTIONS = ['unavailable', 'tooFar', 'noEquipment'] as const;

export function DeclineSheet(props: { bookingId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useApiMutation(
    (reason: string) => declineBooking({ path: { booking_id: props.bookingId }, body: { reason } }),
    {
      invalidates: BOOKING_TOPICS,
      onSuccess: () => {
        showToast(t('jobs.decline.declined'));
        props.onClose();
        navigation.goBack();
      },
    },
  );
  return (
    <ReasonSheet
      destructive
      title={t('jobs.decline.title')}
      message={t('jobs.decline.message')}
      fieldLabel={t('jobs.decline.reason')}
      confirmLabel={t('jobs.decline.action')}
      cancelLabel={t('jobs.decline.keep')}
      suggestions={SUGGESTIONS.map((name) => t(`jobs.decline.${name}`))}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={props.onClose}
    />
  );
}
