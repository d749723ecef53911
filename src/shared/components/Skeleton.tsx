import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes } from '@/lib/theme';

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

/** Groups blocks into one element, which a screen reader reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Column>
  );
}

/** The shape of `count` list rows, for use inside a card. */
export function SkeletonRows({ count }: { count: number }): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Row key={index}>
      <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
      <Column fill gap="sm">
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="85%" height={12} />
      </Column>
    </Row>
  ));
}

/** The placeholder of a list or a stack of cards. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRows count={1} />
          <SkeletonBlock width="35%" height={20} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The placeholder of an editor. `fieldCounts` has the number of fields in each card. */
export function FormSkeleton({ fieldCounts }: { fieldCounts: number[] }): ReactNode {
  return (
    <Skeleton>
      {fieldCounts.map((fieldCount, cardIndex) => (
        <Card key={cardIndex}>
          {Array.from({ length: fieldCount }, (_, index) => (
            <Column key={index} gap="sm">
              <SkeletonBlock width="35%" height={14} />
              <SkeletonBlock height={48} />
            </Column>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

/** The placeholder of a detail screen that opens with a dark summary card. */
export function DetailSkeleton({ summaryHeight }: { summaryHeight: number }): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={summaryHeight} />
      <Card>
        <SkeletonRows count={3} />
      </Card>
      <Card>
        <SkeletonRows count={2} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.field, backgroundColor: colors.disabled },
});
