import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooking } from '@/features/bookings/hooks/useBooking';
import type { ScreenProps } from '@/navigation/routes';
import { isNotFound, ScreenFallback } from '@/shared/components';

import { ReportForm, type ClosedReason } from '../components/ReportForm';
import { ReportSkeleton } from '../components/ReportSkeleton';
import { createEmptyDraft, toDraftJob } from '../draft';
import { useAcceptedDraftCleanup } from '../hooks/useAcceptedDraftCleanup';
import { useDrafts } from '../hooks/useDrafts';

export function ReportFormScreen({ route, navigation }: ScreenProps<'ReportForm'>): ReactNode {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const drafts = useDrafts();
  const isReassigned = isNotFound(query.error);
  const booking = isReassigned ? undefined : query.data;
  const savedDraft = drafts?.[bookingId];
  const job = booking ?? savedDraft?.job;
  const isAccepted = booking?.status === 'completed';

  useAcceptedDraftCleanup(bookingId);
  useEffect(() => {
    if (isAccepted) navigation.popTo('JobDetail', { bookingId });
  }, [isAccepted, bookingId, navigation]);

  if (!drafts || !job || isAccepted) {
    return (
      <ScreenFallback title={t('jobs.report.title')} query={query} skeleton={<ReportSkeleton />} />
    );
  }

  let closedReason: ClosedReason | undefined;
  if (isReassigned) closedReason = 'reassigned';
  else if (booking?.status === 'cancelled') closedReason = 'cancelled';
  // The loaded job has the current date, and its checklist is in the current language.
  const draft = { ...createEmptyDraft(job), ...savedDraft, job: toDraftJob(job) };
  return <ReportForm draft={draft} status={booking?.status} closedReason={closedReason} />;
}
