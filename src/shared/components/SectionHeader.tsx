import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <Row>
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

const styles = StyleSheet.create({ overline: { textTransform: 'uppercase' } });
