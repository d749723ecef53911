import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Column } from './Layout';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTER_DURATION_MS = 200;
const CLOSE_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for a tap on the backdrop, a drag of the handle and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Set when the child is a list that scrolls by itself. */
  containsList?: boolean;
  children?: ReactNode;
}

function DraggablePanel(props: Pick<SheetProps, 'onClose' | 'children'>): ReactNode {
  const { onClose, children } = props;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .onChange(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      offsetY.set(withTiming(0));
      if (isCompleted && translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
      <GestureDetector gesture={drag}>
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <Column style={styles.body}>{children}</Column>
    </Animated.View>
  );
}

/** A bottom sheet. Mounting it opens it. */
export function Sheet({ title, subtitle, onClose, footer, ...props }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const heading = (
    <Column gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </Column>
  );
  // A tap outside a field is the usual way to hide the keyboard, and must not discard its text.
  const handleBackdropPress = (): void => {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.backdrop}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={handleBackdropPress}
            style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
          />
          <Animated.View
            entering={FadeInDown.duration(ENTER_DURATION_MS)}
            style={[styles.frame, props.containsList && styles.tallFrame]}
          >
            <DraggablePanel onClose={onClose}>
              {props.containsList ? (
                <>
                  <View style={styles.section}>{heading}</View>
                  <View style={styles.fill}>{props.children}</View>
                </>
              ) : (
                // The heading scrolls too, which leaves room for a field above a small phone's keyboard.
                <SheetScrollView>
                  {heading}
                  {props.children}
                </SheetScrollView>
              )}
              {footer ? <Column style={styles.section}>{footer}</Column> : null}
            </DraggablePanel>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flexShrink: 1 },
  tallFrame: { height: '80%' },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  handleArea: { alignItems: 'center', paddingVertical: spacing.md },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.textMutedOnDark,
  },
  section: { paddingHorizontal: sizes.gutter },
});
