import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, RefreshFailure, Skeleton, SkeletonBlock } from '@/shared/components';

import { WeeklyChart, type ChartMetric } from './WeeklyChart';
import { useOverview } from '../hooks/useOverview';

const METRICS: ChartMetric[] = ['revenue', 'bookingCount'];

function OverviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={40} />
      <SkeletonBlock height={290} />
    </Skeleton>
  );
}

/** A failure takes only one notice, because the rest of the screen works without the chart. */
export function OverviewSection(): ReactNode {
  const { t } = useTranslation();
  const query = useOverview();
  const [metric, setMetric] = useState<ChartMetric>('revenue');
  if (query.isLoading) return <OverviewSkeleton />;
  return (
    <>
      <RefreshFailure query={query} />
      {query.data && (
        <>
          <ChipGroup
            label={t('manage.overview.metricLabel')}
            options={METRICS.map((value) => ({
              value,
              label: t(`manage.overview.metrics.${value}`),
            }))}
            value={metric}
            onChange={setMetric}
          />
          <WeeklyChart weeks={query.data.weeks} metric={metric} />
        </>
      )}
    </>
  );
}
