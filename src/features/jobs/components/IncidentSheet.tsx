import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createIncident, IncidentReason, type IncidentCreate } from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { showToast } from '@/lib/toast';
import { ChipGroup, ConfirmSheet, Field, TextField } from '@/shared/components';

const MAX_NOTE_LENGTH = 500;

export function IncidentSheet(props: { bookingId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<IncidentReason>();
  const [note, setNote] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const mutation = useApiMutation(
    (body: IncidentCreate) => createIncident({ path: { booking_id: props.bookingId }, body }),
    {
      invalidates: BOOKING_TOPICS,
      onSuccess: (booking) => {
        cacheBooking(booking);
        showToast(t('jobs.incident.sent'));
        props.onClose();
      },
    },
  );
  const submitIncident = (): void => {
    setWasSubmitted(true);
    if (reason) mutation.mutate({ reason, note });
  };

  return (
    <ConfirmSheet
      title={t('jobs.incident.title')}
      message={t('jobs.incident.message')}
      confirmLabel={t('jobs.incident.send')}
      mutation={mutation}
      onConfirm={submitIncident}
      onClose={props.onClose}
    >
      <Field
        label={t('jobs.incident.reason')}
        error={wasSubmitted && !reason ? t('jobs.incident.reasonRequired') : undefined}
      >
        <ChipGroup
          label={t('jobs.incident.reason')}
          options={Object.values(IncidentReason).map((value) => ({
            value,
            label: t(`jobs.incident.reasons.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
      </Field>
      <TextField
        multiline
        label={t('common.optional', { label: t('jobs.incident.note') })}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmSheet>
  );
}
