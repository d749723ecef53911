import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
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
  useAnnouncement,
} from '@/shared/components';

import { getVisitDate, type BookingDraft } from '../draft';
import { SiteList } from './SiteList';
import { SitePriceRow } from './SitePriceRow';

interface BatchOutcomeProps {
  draft: BookingDraft;
  result: BatchResult;
  /** Receives the sites whose slot was taken. */
  onRetry: (sites: SiteOverview[]) => void;
}

/** Lists the refused sites, or every site when none was refused. */
export function BatchOutcome({ draft, result, onRetry }: BatchOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sites } = draft;
  const totals = new Map(result.bookings.map((booking) => [booking.siteId, booking.total]));
  const refusals = new Map(result.refusals.map((refusal) => [refusal.siteId, refusal]));
  const refusedSites = sites.filter(({ id }) => refusals.has(id));
  const retryableSites = sites.filter(({ id }) => refusals.get(id)?.code === 'slot_taken');
  const bookedCount = result.bookings.length;
  const total = formatRupees(result.bookings.reduce((sum, booking) => sum + booking.total, 0));
  const isComplete = refusals.size === 0;
  const title = t(isComplete ? 'bookingFlow.outcome.all' : 'bookingFlow.outcome.some', {
    bookedCount,
    siteCount: sites.length,
  });
  useAnnouncement(title);

  const renderSite = (site: SiteOverview): ReactElement => (
    <Card>
      {isComplete ? (
        <SitePriceRow
          site={site}
          date={getVisitDate(draft, site.id)}
          total={totals.get(site.id) ?? 0}
        />
      ) : (
        <ListRow
          icon="calendar-outline"
          tone="warning"
          title={site.name}
          subtitle={refusals.get(site.id)?.message}
        />
      )}
    </Card>
  );
  const header = (
    <>
      <EmptyState
        icon={isComplete ? 'checkmark-circle' : 'alert-circle-outline'}
        tone={isComplete ? 'success' : 'warning'}
        title={title}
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
      <SiteList sites={isComplete ? sites : refusedSites} header={header} renderSite={renderSite} />
    </ListScreen>
  );
}
