import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '@/lib/connectivity';
import { colors, radii, sizes, spacing } from '@/lib/theme';
import {
  Column,
  fieldStyles,
  IconButton,
  MAX_FONT_SCALE,
  Row,
  Text,
  useAnnouncement,
  useTextStyle,
} from '@/shared/components';

const INPUT_PADDING = 10;
const MAX_INPUT_HEIGHT = 130;
const COUNTER_THRESHOLD_RATIO = 0.8;

interface MessageComposerProps {
  /** The placeholder, and the field's name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength: number;
  isSending: boolean;
  onSend: () => void;
  hint?: string;
  /** A control before the field. */
  leading?: ReactNode;
}

export function MessageComposer({ value, maxLength, ...props }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const textStyle = useTextStyle('body');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const singleLineHeight = (textStyle.lineHeight ?? 0) * fontScale + 2 * INPUT_PADDING;
  // The server counts code points, not UTF-16 units.
  const { length } = [...value.trim()];
  const isTooLong = length > maxLength;
  const hint = isOnline ? props.hint : t('support.composer.offline');
  const showsCounter = length >= maxLength * COUNTER_THRESHOLD_RATIO;
  const error = isTooLong ? t('common.validation.tooLong', { maxLength }) : undefined;
  useAnnouncement(error);

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        {props.leading}
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focused,
            isTooLong && fieldStyles.invalid,
          ]}
        >
          <TextInput
            multiline
            aria-label={props.label}
            placeholder={props.label}
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={value}
            onChangeText={props.onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            // The fixed height shrinks the field again once it is cleared.
            style={[
              textStyle,
              fieldStyles.input,
              styles.input,
              !value && { height: singleLineHeight },
            ]}
          />
        </View>
        {props.isSending ? (
          <View
            accessible
            role="button"
            aria-busy
            aria-disabled
            aria-label={t('support.composer.sending')}
            style={styles.spinner}
          >
            <ActivityIndicator aria-hidden color={colors.text} />
          </View>
        ) : (
          <IconButton
            variant="accent"
            icon="arrow-up"
            label={t('support.composer.send')}
            disabled={length === 0 || isTooLong || !isOnline}
            onPress={props.onSend}
          />
        )}
      </Row>
      {(hint || showsCounter) && (
        <Row>
          <Text variant="detail" color={isTooLong ? 'error' : 'textMuted'} fill>
            {error ?? hint}
          </Text>
          {showsCounter && (
            <Text variant="detail" color={isTooLong ? 'error' : 'textMuted'}>
              {t('support.composer.counter', { length, maxLength })}
            </Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: INPUT_PADDING },
  spinner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
