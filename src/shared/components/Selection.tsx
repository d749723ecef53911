import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { colors, sizes, spacing } from '@/lib/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type SelectionKind = 'radio' | 'checkbox';

const MARK_ICONS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

// react-native-web ignores `thumbColor` while the switch is on.
const THUMB_COLORS = { thumbColor: colors.white, activeThumbColor: colors.white };

export function SelectionMark(props: { kind: SelectionKind; selected: boolean }): ReactNode {
  const name = MARK_ICONS[props.kind][props.selected ? 'on' : 'off'];
  return <Icon name={name} size={24} color={props.selected ? colors.text : colors.fieldOutline} />;
}

interface ChoiceCardProps extends TouchableProps {
  kind?: SelectionKind;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceCard({ kind = 'radio', ...props }: ChoiceCardProps): ReactNode {
  return <Card role={kind} aria-checked={props.selected} {...props} />;
}

interface ChoiceRowProps {
  kind?: SelectionKind;
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ kind = 'radio', ...props }: ChoiceRowProps): ReactNode {
  return (
    <Touchable role={kind} aria-checked={props.selected} onPress={props.onPress} style={styles.row}>
      <Column fill gap="none">
        <Text variant={props.selected ? 'bodyStrong' : 'body'}>{props.label}</Text>
        {props.description ? (
          <Text variant="detail" color="textMuted">
            {props.description}
          </Text>
        ) : null}
      </Column>
      <SelectionMark kind={kind} selected={props.selected} />
    </Touchable>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const control = (
    <Switch
      accessible
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      {...THUMB_COLORS}
      ios_backgroundColor={colors.fieldOutline}
      trackColor={{ false: colors.fieldOutline, true: colors.success }}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
