import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoverageGap } from '@/api/generated';
import { formatRelativeDate } from '@/lib/dates';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  Chip,
  Divider,
  EmptyState,
  ListRow,
  ListScreen,
  PagedList,
  Text,
  ValueRow,
} from '@/shared/components';

import { useCoverageGaps } from '../hooks/useOverview';

function CoverageGapCard({ gap }: { gap: CoverageGap }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="location-outline"
        title={gap.pincode}
        subtitle={t(`states.${gap.state}`)}
        trailing={
          <Chip tone="warning" label={t('manage.coverage.waiting', { count: gap.bookingCount })} />
        }
      />
      <Divider />
      <ValueRow
        label={t('manage.coverage.firstVisit')}
        value={formatRelativeDate(gap.earliestDate)}
      />
    </Card>
  );
}

export function CoverageGapsScreen({ navigation }: ScreenProps<'CoverageGaps'>): ReactNode {
  const { t } = useTranslation();
  const query = useCoverageGaps();
  const hasGaps = Boolean(query.data?.length);
  return (
    <ListScreen
      header={<BackHeader title={t('manage.coverage.title')} />}
      footer={
        hasGaps && (
          <Button
            label={t('manage.coverage.openProviders')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Providers' })}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(gap) => gap.pincode}
        renderItem={(gap) => <CoverageGapCard gap={gap} />}
        header={hasGaps && <Text color="textMuted">{t('manage.coverage.note')}</Text>}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('manage.coverage.emptyTitle')}
            message={t('manage.coverage.emptyMessage')}
          />
        }
      />
    </ListScreen>
  );
}
