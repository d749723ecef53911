import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { startBooking, type BookingDetail } from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { countDaysUntil } from '@/lib/dates';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { showToast } from '@/lib/toast';
import { Button, ErrorNotice } from '@/shared/components';

import { EarlyStartSheet } from './EarlyStartSheet';

export function StartButton({ job }: { job: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const start = useApiMutation(() => startBooking({ path: { booking_id: job.id } }), {
    invalidates: BOOKING_TOPICS,
    onSuccess: (booking) => {
      cacheBooking(booking);
      showToast(t('jobs.start.started'));
    },
  });
  return (
    <>
      <ErrorNotice error={start.error} />
      <Button
        requiresConnection={t('jobs.start.offlineAction')}
        icon="play"
        label={t('jobs.start.action')}
        loading={start.isPending}
        onPress={() => (countDaysUntil(job.date) > 0 ? setIsConfirming(true) : start.mutate())}
      />
      {isConfirming && (
        <EarlyStartSheet
          date={job.date}
          confirmLabel={t('jobs.start.startNow')}
          onConfirm={() => start.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
