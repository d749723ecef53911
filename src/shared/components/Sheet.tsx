import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Column } from './Layout';
import { Text } from './Text';

const ENTER_DURATION_MS = 200;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** Set when the child is a list that scrolls by itself. */
  containsList?: boolean;
  children?: ReactNode;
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          style={[
            styles.sheet,
            props.containsList && styles.tallSheet,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.handle} />
          {props.containsList ? (
            <>
              <View style={styles.section}>{heading}</View>
              <View style={styles.fill}>{props.children}</View>
            </>
          ) : (
            // The heading scrolls too, which leaves room for a field above a small phone's keyboard.
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {heading}
              {props.children}
            </ScrollView>
          )}
          {footer ? <Column style={styles.section}>{footer}</Column> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tallSheet: { height: '80%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.textMutedOnDark,
  },
  section: { paddingHorizontal: sizes.gutter },
  content: { gap: spacing.md, paddingHorizontal: sizes.gutter },
});
