import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchQuote, BookableDate } from '@/api/generated';
import { QuoteBreakdown } from '@/features/bookings/components/QuoteBreakdown';
import { describeChangeDeadline } from '@/features/bookings/schedule';
import { ApiError } from '@/lib/errors';
import { formatRupees } from '@/lib/format';
import {
  Button,
  ChoiceCard,
  Column,
  ErrorNotice,
  Notice,
  Row,
  Screen,
  SelectionMark,
  Text,
} from '@/shared/components';

import { STEPS, sumCapacities, type BookingDraft } from '../draft';
import { DraftSummary } from './DraftSummary';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';

function ScopeAgreement(props: { scope: string; agreed: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceCard kind="checkbox" selected={props.agreed} onPress={props.onPress}>
      <Row align="flex-start">
        <SelectionMark kind="checkbox" selected={props.agreed} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t('bookingFlow.review.agree')}</Text>
          <Text variant="detail" color="textMuted">
            {props.scope}
          </Text>
        </Column>
      </Row>
    </ChoiceCard>
  );
}

interface ReviewStepProps {
  draft: BookingDraft;
  quote: BatchQuote;
  /** The day of the earliest visit. */
  firstDay: BookableDate;
  error: Error | null;
  isConfirming: boolean;
  onEdit: (step: number) => void;
  onConfirm: () => void;
}

export function ReviewStep({
  draft,
  quote,
  firstDay,
  error,
  ...props
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  // A refetch keeps the same object while the quote is unchanged, so any change clears the box.
  const [agreedQuote, setAgreedQuote] = useState<BatchQuote>();
  const isAgreed = agreedQuote === quote;

  const footer = (
    <>
      {error instanceof ApiError && error.code === 'slot_taken' ? (
        <Notice tone="danger" message={error.message}>
          <Button
            variant="link"
            label={t('bookingFlow.review.chooseAnotherTime')}
            onPress={() => props.onEdit(STEPS.schedule)}
          />
        </Notice>
      ) : (
        <ErrorNotice error={error} />
      )}
      {!isAgreed && (
        <Text variant="detail" color="textMuted" align="center">
          {t('bookingFlow.review.agreeHint')}
        </Text>
      )}
      <FlowFooter
        summary={{ caption: t('bookings.quote.total'), value: formatRupees(quote.total) }}
        label={t('bookingFlow.review.confirm')}
        disabled={!isAgreed}
        loading={props.isConfirming}
        onPress={props.onConfirm}
      />
    </>
  );
  return (
    <Screen {...useFlowScreenProps()} footer={footer}>
      <FlowHeading step="review" subtitle={t('bookingFlow.review.subtitle')} />
      <DraftSummary draft={draft} quote={quote} onEdit={props.onEdit} />
      <QuoteBreakdown
        quote={quote}
        capacityKw={sumCapacities(draft.sites)}
        siteCount={draft.sites.length}
      />
      <ScopeAgreement
        scope={quote.service.scope}
        agreed={isAgreed}
        onPress={() => setAgreedQuote(isAgreed ? undefined : quote)}
      />
      <Text variant="detail" color="textMuted" align="center">
        {describeChangeDeadline(firstDay.changeDeadline, draft.sites.length)}
      </Text>
    </Screen>
  );
}
