import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type Tone } from '@/lib/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, onPress } = props;
  const chevron = <Icon name="chevron-forward" size={18} color={colors.textMuted} />;
  const content = (
    <>
      {props.leading ?? (icon && <IconTile name={icon} tone={props.tone} />)}
      <Column fill gap="none">
        <Text variant="bodyStrong">{props.title}</Text>
        {props.subtitle ? (
          <Text variant="detail" color="textMuted">
            {props.subtitle}
          </Text>
        ) : null}
      </Column>
      {props.trailing ?? (onPress && chevron)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
