import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/lib/theme';
import { Icon, Row, Touchable } from '@/shared/components';

const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export type StarCount = (typeof STAR_VALUES)[number];

function Star({ filled, size }: { filled: boolean; size: number }): ReactNode {
  const color = filled ? colors.accentEdge : colors.fieldOutline;
  return <Icon name={filled ? 'star' : 'star-outline'} size={size} color={color} />;
}

export function StarRating({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('bookings.rating.stars', { count: stars })} gap="xs">
      {STAR_VALUES.map((value) => (
        <Star key={value} filled={value <= stars} size={18} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  value: StarCount | undefined;
  onChange: (value: StarCount) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('bookings.rating.title')} gap="none" justify="center">
      {STAR_VALUES.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('bookings.rating.stars', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Star filled={count <= (value ?? 0)} size={38} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { padding: spacing.sm } });
