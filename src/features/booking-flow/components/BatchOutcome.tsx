import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchResult, SiteOverview } from '@/api/generated';
import { formatRupees } from '@/lib/format';
import {
  BackHeader,
  Button,
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  SectionHeader,
} from '@/shared/components';

import { SiteList } from './SiteList';

interface BatchOutcomeProps {
  sites: SiteOverview[];
  result: BatchResult;
  /** Receives the sites whose slot was taken. */
  onRetry: (sites: SiteOverview[]) => void;
}

export function BatchOutcome({ sites, result, onRetry }: BatchOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refusals = new Map(result.refusals.map((refusal) => [refusal.siteId, refusal]));
  const refusedSites = sites.filter(({ id }) => refusals.has(id));
  const retryableSites = sites.filter(({ id }) => refusals.get(id)?.code === 'slot_taken');
  const bookedCount = result.bookings.length;
  const total = formatRupees(result.bookings.reduce((sum, booking) => sum + booking.total, 0));
  const isComplete = refusals.size === 0;

  const header = (
    <>
      <EmptyState
        icon={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
        tone={isComplete ? 'success' : 'warning'}
        title={t(isComplete ? 'bookingFlow.outcome.all' : 'bookingFlow.outcome.some', {
          bookedCount,
          siteCount: sites.length,
        })}
        message={
          bookedCount > 0
            ? t('bookingFlow.outcome.total', { total })
            : t('bookingFlow.outcome.none')
        }
      />
      {!isComplete && <SectionHeader title={t('bookingFlow.outcome.refused')} />}
    </>
  );
  const footer = (
    <>
      {retryableSites.length > 0 && (
        <Button
          label={t('bookingFlow.review.chooseAnotherTime')}
          onPress={() => onRetry(retryableSites)}
        />
      )}
      <Button
        variant={retryableSites.length > 0 ? 'secondary' : 'primary'}
        label={t('bookingFlow.outcome.viewBookings')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Bookings' }, { pop: true })}
      />
    </>
  );

  return (
    <ListScreen header={<BackHeader title={t('bookings.bookService')} />} footer={footer}>
      <SiteList
        sites={refusedSites}
        header={header}
        renderSite={({ id, name }) => (
          <Card>
            <ListRow
              icon="calendar-outline"
              tone="warning"
              title={name}
              subtitle={refusals.get(id)?.message}
            />
          </Card>
        )}
      />
    </ListScreen>
  );
}
