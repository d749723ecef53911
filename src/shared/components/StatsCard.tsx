import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/lib/theme';

import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  isUrgent?: boolean;
}

export function StatsCard({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, isUrgent }, index) => (
        <Column
          key={label}
          accessible
          fill
          gap="none"
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text variant="heading" color={isUrgent ? 'error' : 'text'} align="center">
            {value}
          </Text>
          <Text variant="detail" color="textMuted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
  stat: { paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
