import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, type Tone } from '@/lib/theme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({
  name,
  tone = 'accent',
  size = sizes.touchTarget,
}: AvatarProps): ReactNode {
  const [initial = ''] = name.trim().toUpperCase();
  const { fill, text } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant={size > sizes.control ? 'heading' : 'button'} style={{ color: text }}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
