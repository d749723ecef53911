import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.8;
const SPRING = { duration: 180, dampingRatio: 1 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Under Reduce Motion, Reanimated skips the spring. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressDepth.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressDepth.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressDepth.set(withSpring(1, SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
