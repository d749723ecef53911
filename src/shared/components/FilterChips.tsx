import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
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
      style={[styles.chip, styles.filterChip, selected && styles.selected]}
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

/** A chip that acts at once, instead of holding a selection. */
export function ActionChip({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} hitSlop={spacing.xs} style={[styles.chip, styles.actionChip]}>
      <Text variant="detailStrong" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row that scrolls sideways, under the screen's gutters. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

interface OptionChipsProps<Value> {
  options: readonly Option<Value>[];
  /** Undefined before the first choice. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function OptionChips<Value>(props: OptionChipsProps<Value>): ReactNode {
  return props.options.map(({ value, label }) => (
    <FilterChip
      key={label}
      label={label}
      selected={value === props.value}
      onPress={() => props.onChange(value)}
    />
  ));
}

/** Options in one scrolling row. `children` are further chips at its end. */
export function FilterChips<Value>({
  children,
  ...props
}: PropsWithChildren<OptionChipsProps<Value>>): ReactNode {
  return (
    <ChipScroller>
      <OptionChips {...props} />
      {children}
    </ChipScroller>
  );
}

/** Options that wrap, so that all are visible. `label` names the group for screen readers. */
export function ChipGroup<Value>({
  label,
  ...props
}: OptionChipsProps<Value> & { label: string }): ReactNode {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      <OptionChips {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  row: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingVertical: 2 },
  chip: {
    minHeight: 40,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  filterChip: { maxWidth: 240 },
  actionChip: { paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
});
