import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '@/lib/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

export function SkeletonBlock(props: { width?: DimensionValue; height: number }): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={[styles.block, props, pulseStyle]} />;
}

/** The placeholder of a list or a stack of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={52} height={52} />
            <Column fill gap="sm">
              <SkeletonBlock width="60%" height={16} />
              <SkeletonBlock width="85%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock width="35%" height={20} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.field, backgroundColor: colors.disabled },
});
