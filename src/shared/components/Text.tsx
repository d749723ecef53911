import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';

import { colors, fontFamilies, typography, type ColorName, type TextVariant } from '@/lib/theme';

export const MAX_FONT_SCALE = 1.6;
// Devanagari has marks above and below the line.
const MIN_HINDI_LINE_HEIGHT_RATIO = 1.45;

/** Plus Jakarta Sans has no Devanagari, so Hindi uses the system font. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const { i18n } = useTranslation();
  const { weight, fontSize, lineHeight, letterSpacing } = typography[variant];
  if (i18n.language !== 'hi') {
    return { fontFamily: fontFamilies[weight], fontSize, lineHeight, letterSpacing };
  }
  const minLineHeight = Math.round(fontSize * MIN_HINDI_LINE_HEIGHT_RATIO);
  return { fontWeight: `${weight}`, fontSize, lineHeight: Math.max(lineHeight, minLineHeight) };
}

interface TextProps extends NativeProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row, and wraps inside it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const textStyle = useTextStyle(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}
