import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row style={action ? styles.withAction : undefined}>
      <Text role="heading" variant="section" fill>
        {title}
      </Text>
      {action}
    </Row>
  );
}

/** A small uppercase label above a heading or a group of rows. */
export function Overline({ label, dark }: { label: string; dark?: boolean }): ReactNode {
  return (
    <Text variant="caption" color={dark ? 'accent' : 'accentText'} style={styles.overline}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The action's touch target is taller than the title, and would widen the gaps around it.
  withAction: { marginVertical: -spacing.sm },
  overline: { textTransform: 'uppercase' },
});
