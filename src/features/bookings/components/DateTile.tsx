import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/lib/dates';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import { Column, Text } from '@/shared/components';

export function DateTile({ date }: { date: string }): ReactNode {
  return (
    <Column gap="none" align="center" justify="center" style={styles.tile}>
      <Text variant="section">{formatDate(date, 'day')}</Text>
      <Text variant="caption" color="accentText">
        {formatDate(date, 'month')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.control,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
});
