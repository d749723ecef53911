import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** For a total. */
  emphasized?: boolean;
}

export function ValueRow({ label, value, emphasized }: ValueRowProps): ReactNode {
  return (
    <Row accessible justify="space-between">
      <Text
        variant={emphasized ? 'bodyStrong' : 'body'}
        color={emphasized ? 'text' : 'textSecondary'}
        fill
      >
        {label}
      </Text>
      <Text variant={emphasized ? 'heading' : 'bodyStrong'} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '68%' } });
