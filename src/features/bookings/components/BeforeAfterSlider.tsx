import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, shadows, sizes, spacing } from '@/lib/theme';
import { Icon, Row, Text, UploadImage } from '@/shared/components';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 25;
// A shorter or vertical drag belongs to the scroll view.
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function clampPercent(percent: number): number {
  'worklet';
  return Math.min(Math.max(percent, 0), 100);
}

function StageLabel({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.stageLabel}>
      <Text variant="caption" color="white">
        {label}
      </Text>
    </View>
  );
}

/** Shows the before photo to the left of a movable divider, and the after photo to its right. */
export function BeforeAfterSlider(props: { beforeId: string; afterId: string }): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  // The shared value follows the finger; the state is what a screen reader announces.
  const dividerPercent = useSharedValue(INITIAL_PERCENT);
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  const moveDivider = (percent: number): void => {
    dividerPercent.set(percent);
    setSettledPercent(Math.round(percent));
  };
  const stepDivider = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    moveDivider(clampPercent(settledPercent + step));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => dividerPercent.set(clampPercent((100 * x) / width)))
    .onEnd(() => scheduleOnRN(moveDivider, dividerPercent.get()));
  const tap = Gesture.Tap().onEnd(({ x }) => {
    scheduleOnRN(moveDivider, clampPercent((100 * x) / width));
  });
  const clipStyle = useAnimatedStyle(() => ({ width: `${dividerPercent.get()}%` }));
  const dividerStyle = useAnimatedStyle(() => ({ left: `${dividerPercent.get()}%` }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        aria-label={t('bookings.report.compare')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={t('bookings.report.comparePosition', { percent: settledPercent })}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <View aria-hidden style={styles.layers}>
          <UploadImage
            uploadId={props.afterId}
            size="full"
            label={t('bookings.report.after')}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.clip, clipStyle]}>
            <UploadImage
              uploadId={props.beforeId}
              size="full"
              label={t('bookings.report.before')}
              style={[styles.beforePhoto, { width }]}
            />
          </Animated.View>
          <Row justify="space-between" style={styles.stageLabels}>
            <StageLabel label={t('bookings.report.before')} />
            <StageLabel label={t('bookings.report.after')} />
          </Row>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <Row gap="none" justify="center" style={styles.handle}>
              <Icon name="chevron-back" size={15} />
              <Icon name="chevron-forward" size={15} />
            </Row>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 10, overflow: 'hidden', borderRadius: radii.card },
  layers: { flex: 1, pointerEvents: 'none' },
  clip: { height: '100%', overflow: 'hidden' },
  beforePhoto: { height: '100%' },
  stageLabels: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md },
  stageLabel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.photoOverlay,
  },
  divider: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
});
