import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/lib/theme';

import { Text } from './Text';

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].fill }]}>
      <Text variant="caption" style={{ color: tones[tone].text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.round },
});
