import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip, QueryContent, Row, SkeletonCards } from '@/shared/components';

import { WeeklyChart, type ChartMetric } from './WeeklyChart';
import { useOverview } from '../hooks/useOverview';

const METRICS: ChartMetric[] = ['revenue', 'bookingCount'];

export function OverviewSection(): ReactNode {
  const { t } = useTranslation();
  const overview = useOverview();
  const [selectedMetric, setSelectedMetric] = useState<ChartMetric>('revenue');
  return (
    <QueryContent query={overview} skeleton={<SkeletonCards count={1} />}>
      {({ weeks }) => (
        <>
          <Row gap="sm" role="radiogroup" aria-label={t('manage.overview.metricLabel')}>
            {METRICS.map((metric) => (
              <FilterChip
                key={metric}
                label={t(`manage.overview.metrics.${metric}`)}
                selected={metric === selectedMetric}
                onPress={() => setSelectedMetric(metric)}
              />
            ))}
          </Row>
          <WeeklyChart weeks={weeks} metric={selectedMetric} />
        </>
      )}
    </QueryContent>
  );
}
