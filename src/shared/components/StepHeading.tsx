import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/lib/theme';

import { Column, Row } from './Layout';
import { Overline } from './SectionHeader';
import { Text } from './Text';

interface StepHeadingProps {
  /** Starts at 1. */
  step: number;
  stepCount: number;
  title: string;
  subtitle: string;
}

export function StepHeading({ step, stepCount, title, subtitle }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Row gap="xs">
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
        ))}
      </Row>
      <Column gap="none">
        <Overline label={t('common.step', { step, stepCount })} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.accentEdge },
});
