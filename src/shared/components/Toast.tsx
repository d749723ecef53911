import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/lib/theme';
import { hideToast, useToastStore } from '@/lib/toast';

import { Text } from './Text';

const VISIBLE_DURATION_MS = 3_000;
// Clears a tab bar or a footer.
const BOTTOM_OFFSET = 92;

export function Toast(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View entering={FadeIn} style={[styles.toast, { bottom: bottom + BOTTOM_OFFSET }]}>
      <Text variant="bodyStrong" color="white" align="center">
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.cardDark,
    pointerEvents: 'none',
  },
});
