import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface FilterChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A chip with a trailing icon opens a sheet instead of being one option of a group. */
  trailingIcon?: IconName;
}

export function FilterChip({ label, selected, onPress, trailingIcon }: FilterChipProps): ReactNode {
  return (
    <Touchable
      role={trailingIcon ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={trailingIcon ? undefined : selected}
      onPress={onPress}
      hitSlop={spacing.xs}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text
        variant="detailStrong"
        color={selected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} />}
    </Touchable>
  );
}

interface FilterChipsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Further chips at the end of the row. */
  children?: ReactNode;
}

/** A row that scrolls sideways, under the screen's gutters. */
export function FilterChips<Value>(props: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {props.options.map(({ value, label }) => (
        <FilterChip
          key={label}
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  row: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: 2 },
  chip: {
    minHeight: 40,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
