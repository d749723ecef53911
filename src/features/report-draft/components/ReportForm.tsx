import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { BookingStatus } from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { EarlyStartSheet } from '@/features/jobs/components/EarlyStartSheet';
import { countDaysUntil } from '@/lib/dates';
import { ApiError } from '@/lib/errors';
import { joinParts } from '@/lib/format';
import { playSuccessHaptic } from '@/lib/haptics';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { showToast } from '@/lib/toast';
import { BackHeader, Button, ErrorNotice, Notice, Screen, Text } from '@/shared/components';

import { completeJob } from '../completeJob';
import { isDraftEmpty, listMissingParts, type ReportDraft, type ReportPart } from '../draft';
import { deleteDraft, useDraftStore } from '../draftStore';
import { DiscardDraftButton } from './DiscardDraftButton';
import { MissingPartsSheet } from './MissingPartsSheet';
import { ReportFields } from './ReportFields';

/** Why the job can no longer take this provider's report. */
export type ClosedReason = 'reassigned' | 'cancelled';

const CLOSED_REASON_BY_CODE: Partial<Record<string, ClosedReason>> = {
  job_reassigned: 'reassigned',
  booking_is_cancelled: 'cancelled',
};

function ClosedJobFooter(props: { draft: ReportDraft; reason: ClosedReason }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { job, notes } = props.draft;
  const openTicket = (): void =>
    navigation.navigate('NewTicket', {
      bookingId: job.id,
      subject: t('jobs.report.ticketSubject', { reference: job.reference }),
      message: `${t('jobs.report.ticketMessage', { site: job.siteName })}\n${notes}`.trim(),
    });
  return (
    <>
      <Notice tone="danger" message={t(`jobs.report.closed.${props.reason}`)} />
      <Button icon="chatbubble-outline" label={t('jobs.contactSupport')} onPress={openTicket} />
    </>
  );
}

interface ReportFormProps {
  draft: ReportDraft;
  /** Undefined while the job has not loaded. */
  status: BookingStatus | undefined;
  closedReason: ClosedReason | undefined;
}

export function ReportForm({ draft, status, ...props }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const { job } = draft;
  const hasSaveFailed = useDraftStore((state) => state.hasSaveFailed);
  const [openSheet, setOpenSheet] = useState<'missingParts' | 'earlyStart' | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const partOffsets = useRef(new Map<ReportPart, number>());
  const needsStart = status !== 'in_progress';
  const completion = useApiMutation(() => completeJob(job, needsStart), {
    invalidates: BOOKING_TOPICS,
    onSuccess: (booking) => {
      playSuccessHaptic();
      showToast(t('jobs.report.sent'));
      cacheBooking(booking);
      return deleteDraft(job.id);
    },
  });
  const { error } = completion;
  const closedReason =
    props.closedReason ??
    (error instanceof ApiError ? CLOSED_REASON_BY_CODE[error.code] : undefined);
  const missingParts = listMissingParts(draft);

  const requestCompletion = (): void => {
    Keyboard.dismiss();
    if (missingParts.length > 0) setOpenSheet('missingParts');
    else if (needsStart && countDaysUntil(job.date) > 0) setOpenSheet('earlyStart');
    else completion.mutate();
  };

  const showErrors = (): void => {
    const [firstPart] = missingParts;
    setOpenSheet(null);
    setShowsErrors(true);
    const y = firstPart && partOffsets.current.get(firstPart);
    scrollRef.current?.scrollTo({ y, animated: false });
  };

  const footer = closedReason ? (
    <ClosedJobFooter draft={draft} reason={closedReason} />
  ) : (
    <>
      <ErrorNotice error={hasSaveFailed ? t('jobs.report.notSaved') : error} />
      <Button
        requiresConnection={t('jobs.report.offlineAction')}
        label={t('jobs.report.complete')}
        loading={completion.isPending}
        onPress={requestCompletion}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t('jobs.report.title')} />}
      offlineMessage={hasSaveFailed ? undefined : t('jobs.report.offlineBanner')}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Text variant="detail" color="textMuted" align="center">
        {joinParts(job.siteName, job.serviceName)}
      </Text>
      <ReportFields
        draft={draft}
        invalidParts={showsErrors ? missingParts : []}
        onCardLayout={(parts, offset) =>
          parts.forEach((part) => partOffsets.current.set(part, offset))
        }
      />
      {!isDraftEmpty(draft) && <DiscardDraftButton bookingId={job.id} />}
      {openSheet === 'missingParts' && (
        <MissingPartsSheet parts={missingParts} onClose={showErrors} />
      )}
      {openSheet === 'earlyStart' && (
        <EarlyStartSheet
          date={job.date}
          confirmLabel={t('jobs.start.completeNow')}
          onConfirm={() => completion.mutate()}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
