import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProviderCandidate } from '@/api/generated';
import { VerifiedBadge } from '@/features/bookings/components/VerifiedBadge';
import { RatingLine } from '@/features/providers/components/RatingLine';
import { Avatar, Chip, Column, Row, Text } from '@/shared/components';

import { SheetChoice } from './SheetChoice';

const BUSY_JOB_COUNT = 2;

function LoadChip({ candidate }: { candidate: ProviderCandidate }): ReactNode {
  const { t } = useTranslation();
  const count = candidate.slotJobCount;
  if (candidate.hasDeclined) return <Chip tone="danger" label={t('queue.assign.declined')} />;
  return (
    <Chip
      tone={count < BUSY_JOB_COUNT ? 'success' : 'warning'}
      label={count === 0 ? t('queue.assign.free') : t('providers.jobCount', { count })}
    />
  );
}

interface CandidateCardProps {
  candidate: ProviderCandidate;
  detail: string;
  selected: boolean;
  onPress: () => void;
}

export function CandidateCard({ candidate, detail, ...choice }: CandidateCardProps): ReactNode {
  return (
    <SheetChoice {...choice}>
      <Avatar name={candidate.businessName} tone="tint" />
      <Row fill wrap gap="xs">
        <Column fill gap="none" style={styles.summary}>
          <Row gap="xs">
            <Text variant="bodyStrong" style={styles.name}>
              {candidate.businessName}
            </Text>
            <VerifiedBadge />
          </Row>
          <RatingLine rating={candidate.averageRating} detail={detail} />
        </Column>
        <LoadChip candidate={candidate} />
      </Row>
    </SheetChoice>
  );
}

const styles = StyleSheet.create({
  // Below this width, the chip wraps under the name instead of squeezing it.
  summary: { minWidth: 128 },
  name: { flexShrink: 1 },
});
