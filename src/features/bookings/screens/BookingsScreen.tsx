import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportBookingHistory, type SiteOverview } from '@/api/generated';
import { useSites } from '@/features/sites/hooks/useSites';
import {
  Button,
  CsvExportSheet,
  EmptyState,
  FilterChip,
  FilterChips,
  IconButton,
  ListScreen,
  PagedList,
  Row,
  TabHeader,
} from '@/shared/components';

import { BookingCard } from '../components/BookingCard';
import { NoBookings } from '../components/NoBookings';
import { SiteFilterSheet } from '../components/SiteFilterSheet';
import { useBookings, type BookingPeriod } from '../hooks/useBookings';

const PERIODS = ['upcoming', 'past'] as const;

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const [site, setSite] = useState<SiteOverview>();
  const [openSheet, setOpenSheet] = useState<'sites' | 'export' | null>(null);
  const bookings = useBookings({ period, siteId: site?.id });
  const hasSeveralSites = (useSites().data?.length ?? 0) > 1;
  const loadedCount = bookings.data?.length ?? 0;
  const countText = bookings.hasNextPage ? `${loadedCount}+` : loadedCount;

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.Bookings')}
        subtitle={
          loadedCount > 0
            ? t(`bookings.list.${period}.count`, { countText })
            : t(`bookings.list.${period}.subtitle`)
        }
        action={
          <Row gap="sm">
            {(hasSeveralSites || period === 'past') && (
              <IconButton
                icon="download-outline"
                label={t('bookings.export.title')}
                onPress={() => setOpenSheet('export')}
              />
            )}
            <IconButton
              variant="accent"
              icon="add"
              label={t('bookings.bookService')}
              onPress={() => navigation.navigate('BookService')}
            />
          </Row>
        }
      />
      <FilterChips
        options={PERIODS.map((value) => ({ value, label: t(`bookings.list.${value}.label`) }))}
        value={period}
        onChange={setPeriod}
      >
        {(hasSeveralSites || site) && (
          <FilterChip
            label={site?.name ?? t('bookings.list.allSites')}
            selected={site !== undefined}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('sites')}
          />
        )}
      </FilterChips>
    </>
  );
  const empty = site ? (
    <EmptyState
      icon="funnel-outline"
      title={t('bookings.list.emptyFilterTitle')}
      message={t(`bookings.list.${period}.emptyFilter`, { site: site.name })}
    >
      <Button
        variant="secondary"
        label={t('bookings.list.showAllSites')}
        onPress={() => setSite(undefined)}
      />
    </EmptyState>
  ) : (
    <NoBookings period={period} />
  );

  return (
    <ListScreen header={header}>
      <PagedList
        // A new key starts each list from its top.
        key={`${period}-${site?.id}`}
        query={bookings}
        getKey={(booking) => booking.id}
        renderItem={(booking) => (
          <BookingCard
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        empty={empty}
      />
      {openSheet === 'sites' && (
        <SiteFilterSheet value={site} onSelect={setSite} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'export' && (
        <CsvExportSheet
          title={t('bookings.export.title')}
          subtitle={t('bookings.export.subtitle')}
          fileName="chamak-bookings"
          createDownload={(query) => (options) => exportBookingHistory({ ...options, query })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ListScreen>
  );
}
