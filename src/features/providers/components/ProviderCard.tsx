import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderListItem } from '@/api/generated';
import { formatTimestamp } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Avatar, Card, Column, Icon, Row, Text } from '@/shared/components';

import { RatingLine } from './RatingLine';
import { ReviewStateChip } from './ReviewStateChip';
import { getReviewState } from '../reviewState';

const LISTED_PINCODE_COUNT = 3;

export function ProviderCard({ provider }: { provider: ProviderListItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getReviewState(provider);
  const pincodes = provider.pincodes.slice(0, LISTED_PINCODE_COUNT).join(', ');
  const unlistedCount = provider.pincodes.length - LISTED_PINCODE_COUNT;
  return (
    <Card onPress={() => navigation.navigate('ProviderDetail', { userId: provider.userId })}>
      <Row>
        <Avatar name={provider.businessName} tone="tint" />
        <Column fill gap="none">
          <Text variant="bodyStrong">{provider.businessName}</Text>
          {provider.status === 'verified' ? (
            <RatingLine
              rating={provider.averageRating}
              detail={t('providers.jobCount', { count: provider.completedJobCount })}
            />
          ) : (
            <Text variant="detail" color="textMuted">
              {joinParts(
                provider.contactName,
                t('providers.years', { count: provider.experienceYears }),
              )}
            </Text>
          )}
        </Column>
        <ReviewStateChip state={state} />
      </Row>
      <Column gap="xs">
        <Row gap="sm">
          <Icon name="location-outline" size={16} color={colors.textMuted} />
          <Text variant="detail" color="textSecondary" fill>
            {unlistedCount > 0
              ? t('providers.morePincodes', { pincodes, count: unlistedCount })
              : pincodes}
          </Text>
        </Row>
        {(state === 'pending' || state === 'changed') && (
          <Row gap="sm">
            <Icon name="time-outline" size={16} color={colors.textMuted} />
            <Text variant="detail" color="textSecondary" fill>
              {t('providers.waitingSince', { time: formatTimestamp(provider.submittedAt) })}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}
