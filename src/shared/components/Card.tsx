import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@/lib/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends TouchableProps {
  selected?: boolean;
  dark?: boolean;
}

/** With `onPress` the card is one control, so it must not contain another. */
export function Card({ selected, dark, style, ...props }: CardProps): ReactNode {
  const cardStyle = [styles.card, selected && styles.selected, dark && styles.dark, style];
  if (props.onPress) return <Touchable style={cardStyle} {...props} />;
  return <View style={cardStyle}>{props.children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.cardSelected, borderColor: colors.accentEdge },
  dark: { backgroundColor: colors.cardDark, borderColor: colors.cardDark },
});
