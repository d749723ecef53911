import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RatingResponse } from '@/api/generated';
import { StarRating } from '@/features/bookings/components/StarRating';
import { Column, Text } from '@/shared/components';

export function CustomerRating({ rating }: { rating: RatingResponse | null }): ReactNode {
  const { t } = useTranslation();
  if (!rating) {
    return (
      <Text variant="detail" color="textMuted">
        {t('jobs.notRated')}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      <StarRating stars={rating.stars} />
      {rating.comment ? (
        <Text variant="detail" color="textSecondary">
          {rating.comment}
        </Text>
      ) : null}
    </Column>
  );
}
