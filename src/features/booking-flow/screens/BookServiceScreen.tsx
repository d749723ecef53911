import { useState, type ReactNode } from 'react';

import type { BatchResult } from '@/api/generated';
import { useBookingDates } from '@/features/bookings/hooks/useBookingDates';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/navigation/routes';
import { QueryFallback, Screen, SkeletonCards } from '@/shared/components';

import { BatchOutcome } from '../components/BatchOutcome';
import { ReviewStep } from '../components/ReviewStep';
import { ScheduleStep } from '../components/ScheduleStep';
import { ServicesSkeleton } from '../components/ServicesSkeleton';
import { ServiceStep } from '../components/ServiceStep';
import { SiteStep } from '../components/SiteStep';
import { StepSkeleton, useFlowScreenProps } from '../components/StepLayout';
import {
  buildBookingRequest,
  findCommonDueKind,
  listVisitDates,
  STEPS,
  type BookingDraft,
  type StepProps,
} from '../draft';
import { useConfirmBooking } from '../hooks/useConfirmBooking';
import { useQuotes } from '../hooks/useQuotes';
import { useInitialSites } from '../hooks/useSiteSelection';
import { useStepBack } from '../hooks/useStepBack';

export function BookServiceScreen({ navigation, route }: ScreenProps<'BookService'>): ReactNode {
  const { siteId, serviceId, serviceKind, allDue = false } = route.params ?? {};
  const screenProps = useFlowScreenProps();
  const initialSites = useInitialSites({ siteId, allDue });
  const [requestedStep, setRequestedStep] = useState<number>(siteId ? STEPS.service : STEPS.site);
  const [editedDraft, setEditedDraft] = useState<BookingDraft>();
  const draft = editedDraft ?? {
    sites: initialSites.data ?? [],
    serviceId,
    date: undefined,
    slot: 'morning',
    siteDates: {},
  };
  const quotes = useQuotes(draft.sites, requestedStep > STEPS.site);
  const dates = useBookingDates();
  const confirmation = useConfirmBooking();
  const quote = quotes.data?.find((item) => item.serviceId === draft.serviceId);
  const [firstDate] = listVisitDates(draft);
  const firstDay = dates.data?.find(({ date }) => date === firstDate);
  const batchResult = draft.sites.length > 1 ? confirmation.data : undefined;
  // A withdrawn service, or a date that is no longer bookable, reopens its step.
  const step = Math.min(
    requestedStep,
    quote ? STEPS.review : STEPS.service,
    firstDay ? STEPS.review : STEPS.schedule,
  );

  const openStep = (nextStep: number, changes?: Partial<BookingDraft>): void => {
    if (confirmation.isPending) return;
    confirmation.reset();
    setEditedDraft({ ...draft, ...changes });
    setRequestedStep(nextStep);
  };
  const hasEarlierStep = initialSites.data !== undefined && step > STEPS.site && !batchResult;
  useStepBack(hasEarlierStep, () => openStep(step - 1));

  const finishBooking = ({ bookings: [booking] }: BatchResult): void => {
    if (!booking) return;
    playSuccessHaptic();
    if (draft.sites.length === 1) {
      navigation.replace('BookingDetail', { bookingId: booking.id, justConfirmed: true });
    }
  };
  const stepProps: StepProps = {
    draft,
    error: confirmation.error,
    onChange: (changes) => openStep(step, changes),
    onContinue: (changes) => openStep(step + 1, changes),
  };

  if (!initialSites.data) {
    const skeleton = (
      <StepSkeleton>{siteId ? <ServicesSkeleton /> : <SkeletonCards />}</StepSkeleton>
    );
    return (
      <Screen {...screenProps}>
        <QueryFallback query={initialSites} skeleton={skeleton} />
      </Screen>
    );
  }
  if (batchResult) {
    return (
      <BatchOutcome
        draft={draft}
        result={batchResult}
        onRetry={(sites) => openStep(STEPS.schedule, { sites, date: undefined, siteDates: {} })}
      />
    );
  }
  if (step === STEPS.site) return <SiteStep {...stepProps} allDue={allDue} />;
  if (step === STEPS.service || !quote) {
    const preferredKind = serviceKind ?? findCommonDueKind(draft.sites);
    return <ServiceStep {...stepProps} quotes={quotes} preferredKind={preferredKind} />;
  }
  if (step === STEPS.schedule || !firstDay) {
    return <ScheduleStep {...stepProps} dates={dates} firstDay={firstDay} />;
  }
  return (
    <ReviewStep
      draft={draft}
      quote={quote}
      firstDay={firstDay}
      error={confirmation.error}
      isConfirming={confirmation.isPending}
      onEdit={openStep}
      onConfirm={() =>
        confirmation.mutate(buildBookingRequest(draft, quote), { onSuccess: finishBooking })
      }
    />
  );
}
