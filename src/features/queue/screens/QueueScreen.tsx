import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueueItem } from '@/api/generated';
import { SetupNotice } from '@/features/manage/components/SetupNotice';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { countDaysUntil, formatDate, formatRelativeDate } from '@/lib/dates';
import { formatNumber, joinParts } from '@/lib/format';
import { refetchActiveQueries } from '@/lib/queryCache';
import { sizes, spacing } from '@/lib/theme';
import {
  Button,
  FilterChips,
  ListScreen,
  Overline,
  PagedList,
  Row,
  SearchField,
  StatsCard,
  TabHeader,
} from '@/shared/components';
import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { isReadyToAssign } from '../assignability';
import { AssignSheet } from '../components/AssignSheet';
import { BatchAssignSheet } from '../components/BatchAssignSheet';
import { QueueCard } from '../components/QueueCard';
import { QueueEmptyState } from '../components/QueueEmptyState';
import { useBookingSelection } from '../hooks/useBookingSelection';
import { useQueue, useQueueCounts, type QueueView } from '../hooks/useQueue';

const VIEWS: QueueView[] = ['to_assign', 'attention', 'all', 'today'];
const COUNT_NAMES = ['toAssign', 'attention', 'today'] as const;

function QueueStats(): ReactNode {
  const { t } = useTranslation();
  const counts = useQueueCounts().data;
  const stats = COUNT_NAMES.map((name) => ({
    label: t(`queue.counts.${name}`),
    value: counts ? formatNumber(counts[name]) : '–',
    isUrgent: name === 'attention' && Boolean(counts?.attention),
  }));
  return <StatsCard stats={stats} />;
}

function DateHeading({ date, onSelect }: { date: string; onSelect?: () => void }): ReactNode {
  const { t } = useTranslation();
  const isNamedDay = Math.abs(countDaysUntil(date)) <= 1;
  const label = joinParts(formatRelativeDate(date), isNamedDay && formatDate(date, 'short'));
  return (
    <Row wrap gap="none" justify="space-between" style={styles.dateHeading}>
      <Overline label={label} />
      {onSelect && (
        <Button
          variant="link"
          label={t('queue.batch.selectAll')}
          accessibilityLabel={t('queue.batch.selectAllOn', { date: label })}
          onPress={onSelect}
        />
      )}
    </Row>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<QueueView>('to_assign');
  const [searchText, setSearchText] = useState('');
  const [bookingToAssign, setBookingToAssign] = useState<QueueItem>();
  const [batch, setBatch] = useState<QueueItem[]>();
  const search = useDebouncedValue(searchText.trim());
  const query = useQueue(view, search);
  const isSelectable = view === 'to_assign';
  const selection = useBookingSelection(isSelectable ? query.data : []);
  const selectedCount = selection.bookings.length;
  useAndroidBack(selectedCount > 0 ? selection.clearSelection : undefined);

  const renderBooking = (booking: QueueItem, previousBooking: QueueItem | undefined): ReactNode => {
    const { date } = booking;
    const canSelectDate =
      isSelectable && query.data?.some((item) => item.date === date && isReadyToAssign(item));
    return (
      <>
        {date !== previousBooking?.date && (
          <DateHeading
            date={date}
            onSelect={canSelectDate ? () => selection.selectDate(date) : undefined}
          />
        )}
        <QueueCard
          booking={booking}
          selected={selection.isSelected(booking)}
          onToggle={isSelectable ? () => selection.toggleBooking(booking) : undefined}
          onAssign={() => setBookingToAssign(booking)}
        />
      </>
    );
  };

  const footer = selectedCount > 0 && (
    <Row align="flex-start">
      <Button
        variant="secondary"
        label={t('queue.batch.clear')}
        onPress={selection.clearSelection}
      />
      <Button
        fill
        requiresConnection
        label={t('queue.batch.confirm', { count: selectedCount })}
        onPress={() => setBatch(selection.bookings)}
      />
    </Row>
  );

  return (
    <>
      <ListScreen
        header={<TabHeader title={t('common.tabs.Queue')} action={<NotificationBell />} />}
        footer={footer}
      >
        <PagedList
          query={query}
          onRefresh={refetchActiveQueries}
          getKey={({ id }) => id}
          renderItem={renderBooking}
          header={
            <>
              <SetupNotice />
              <QueueStats />
              <SearchField label={t('queue.search')} value={searchText} onChange={setSearchText} />
              <FilterChips
                options={VIEWS.map((value) => ({ value, label: t(`queue.views.${value}.label`) }))}
                value={view}
                onChange={setView}
              />
            </>
          }
          empty={<QueueEmptyState view={view} search={search} onShowAll={() => setView('all')} />}
        />
      </ListScreen>
      {bookingToAssign && (
        <AssignSheet booking={bookingToAssign} onClose={() => setBookingToAssign(undefined)} />
      )}
      {batch && <BatchAssignSheet bookings={batch} onClose={() => setBatch(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The height is the same with and without the button, whose touch target replaces the row gap.
  dateHeading: { minHeight: sizes.touchTarget, alignContent: 'center', marginBottom: -spacing.md },
});
