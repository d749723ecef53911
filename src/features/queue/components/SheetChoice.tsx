import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/lib/theme';
import { ChoiceCard } from '@/shared/components';

/** A choice on a sheet, which has the same colour as a card, needs an outline. */
export function SheetChoice(props: {
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return <ChoiceCard {...props} style={[styles.choice, !props.selected && styles.outline]} />;
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', boxShadow: [] },
  outline: { borderColor: colors.divider },
});
