import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Icon, Row, Text } from '@/shared/components';

/** "★ 4.8 · 63 jobs" */
export function RatingLine(props: { rating: number | null; detail: string }): ReactNode {
  const { t } = useTranslation();
  const rating = props.rating?.toFixed(1);
  return (
    <Row gap="xs">
      {rating ? <Icon name="star" size={12} color={colors.accentText} /> : null}
      <Text variant="detail" color="textMuted" fill>
        {joinParts(rating ?? t('providers.unrated'), props.detail)}
      </Text>
    </Row>
  );
}
