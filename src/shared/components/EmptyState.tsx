import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';
import { SolarPanels } from '@/shared/illustrations/SolarPanels';

import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  /** Without an icon, the solar panel illustration is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={styles.container}>
      <Column align="center" gap="xl">
        {icon ? <IconTile name={icon} tone={tone} size={72} /> : <SolarPanels width={240} />}
        <Column gap="sm" align="center">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxxl },
  message: { maxWidth: 310 },
});
