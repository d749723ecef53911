import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/lib/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { MAX_FONT_SCALE, Text, useTextStyle } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const { lineHeight, ...font } = useTextStyle('body');
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {prefix ? <Text color="textMuted">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            font,
            fieldStyles.input,
            inputProps.multiline && [styles.multiline, { lineHeight }],
            style,
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 92, textAlignVertical: 'top' } });
