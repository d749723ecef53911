import { useState, type ReactNode } from 'react';

import type { BookingDetail } from '@/api/generated';
import { useBookingDates } from '@/features/bookings/hooks/useBookingDates';
import { playSuccessHaptic } from '@/lib/haptics';
import type { ScreenProps } from '@/navigation/routes';
import { QueryFallback, Screen } from '@/shared/components';

import { ReviewStep } from '../components/ReviewStep';
import { ScheduleStep } from '../components/ScheduleStep';
import { ServiceStep } from '../components/ServiceStep';
import { SiteStep } from '../components/SiteStep';
import { useFlowScreenProps } from '../components/StepLayout';
import { STEPS, type BookingDraft, type StepProps } from '../draft';
import { useConfirmBooking } from '../hooks/useConfirmBooking';
import { useInitialSites } from '../hooks/useInitialSites';
import { useQuotes } from '../hooks/useQuotes';
import { useStepBack } from '../hooks/useStepBack';

export function BookServiceScreen({ navigation, route }: ScreenProps<'BookService'>): ReactNode {
  const { siteId, serviceId, serviceKind } = route.params ?? {};
  const screenProps = useFlowScreenProps();
  const initialSites = useInitialSites({ siteId });
  const [requestedStep, setRequestedStep] = useState<number>(siteId ? STEPS.service : STEPS.site);
  const [choices, setChoices] = useState<Partial<BookingDraft>>({});
  const draft: BookingDraft = {
    sites: initialSites.data ?? [],
    serviceId,
    date: undefined,
    slot: 'morning',
    ...choices,
  };
  const quotes = useQuotes(draft.sites, requestedStep > STEPS.site && draft.sites.length > 0);
  const dates = useBookingDates();
  const confirmation = useConfirmBooking();
  const quote = quotes.data?.find((item) => item.serviceId === draft.serviceId);
  const day = dates.data?.find((item) => item.date === draft.date);
  // A withdrawn service, or a date that is no longer bookable, reopens its step.
  const step = Math.min(
    requestedStep,
    quote ? STEPS.review : STEPS.service,
    day ? STEPS.review : STEPS.schedule,
  );

  const openStep = (nextStep: number, changes?: Partial<BookingDraft>): void => {
    if (confirmation.isPending) return;
    confirmation.reset();
    setChoices({ ...draft, ...changes });
    setRequestedStep(nextStep);
  };
  useStepBack(initialSites.data !== undefined && step > STEPS.site, () => openStep(step - 1));

  const showBooking = (booking: BookingDetail): void => {
    playSuccessHaptic();
    navigation.replace('BookingDetail', { bookingId: booking.id, justConfirmed: true });
  };
  const stepProps: StepProps = {
    draft,
    error: confirmation.error,
    onChange: (changes) => openStep(step, changes),
    onContinue: (changes) => openStep(step + 1, changes),
  };

  if (!initialSites.data) {
    return (
      <Screen {...screenProps}>
        <QueryFallback query={initialSites} />
      </Screen>
    );
  }
  if (step === STEPS.site) return <SiteStep {...stepProps} />;
  if (step === STEPS.service || !quote) {
    return <ServiceStep {...stepProps} quotes={quotes} preferredKind={serviceKind} />;
  }
  if (step === STEPS.schedule || !day)
    return <ScheduleStep {...stepProps} dates={dates} day={day} />;
  const body = {
    siteId: draft.sites[0]?.id ?? '',
    serviceId: quote.serviceId,
    date: day.date,
    slot: draft.slot,
    scopeAccepted: true,
    expectedTotal: quote.total,
  };
  return (
    <ReviewStep
      draft={draft}
      quote={quote}
      day={day}
      error={confirmation.error}
      isConfirming={confirmation.isPending}
      onEdit={openStep}
      onConfirm={() => confirmation.mutate(body, { onSuccess: showBooking })}
    />
  );
}
