import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Row, Text } from '@/shared/components';
import { SolarPanels } from '@/shared/illustrations/SolarPanels';

import type { Headline } from '../headline';

const ILLUSTRATION_WIDTH_RATIO = 0.42;
const MAX_ILLUSTRATION_WIDTH = 200;

export function Hero({ headline }: { headline: Headline }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const illustrationWidth = (width * ILLUSTRATION_WIDTH_RATIO) / Math.max(fontScale, 1);
  return (
    <Row gap="sm">
      <Column accessible fill gap="none">
        {'dayCount' in headline ? (
          <Row wrap gap="xs" align="baseline">
            <Text variant="hero">{headline.dayCount}</Text>
            <Text variant="heading">{t('home.headline.days', { count: headline.dayCount })}</Text>
          </Row>
        ) : (
          <Text variant="title">{headline.title}</Text>
        )}
        <Text color="textMuted">{headline.caption}</Text>
      </Column>
      <SolarPanels width={Math.min(illustrationWidth, MAX_ILLUSTRATION_WIDTH)} />
    </Row>
  );
}
