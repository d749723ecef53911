import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnpaidBooking } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatRupees, joinParts } from '@/lib/format';
import {
  BackHeader,
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  ListScreen,
  PagedList,
  Row,
  SearchField,
  Text,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { RecordPaymentSheet } from '../components/RecordPaymentSheet';
import { useUnpaidBookings } from '../hooks/usePayment';

function UnpaidCard({
  booking,
  onRecord,
}: {
  booking: UnpaidBooking;
  onRecord: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="receipt-outline"
        tone="warning"
        title={formatRupees(booking.amountDue)}
        subtitle={joinParts(booking.reference, booking.customerName, booking.siteName)}
        onPress={() => navigation.navigate('AdminBooking', { bookingId: booking.bookingId })}
      />
      <Divider />
      <Row>
        <Text variant="detailStrong" color="textSecondary" fill>
          {t('billing.unpaid.since', { date: formatDate(booking.dueSince, 'withYear') })}
        </Text>
        <Button
          compact
          requiresConnection
          variant="secondary"
          label={t('billing.unpaid.record')}
          accessibilityLabel={`${t('billing.payment.record')}: ${booking.reference}`}
          onPress={onRecord}
        />
      </Row>
    </Card>
  );
}

export function UnpaidBookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedBooking, setSelectedBooking] = useState<UnpaidBooking | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useUnpaidBookings(search);
  return (
    <ListScreen header={<BackHeader title={t('billing.unpaid.title')} />}>
      <PagedList
        query={query}
        getKey={(booking) => booking.bookingId}
        renderItem={(booking) => (
          <UnpaidCard booking={booking} onRecord={() => setSelectedBooking(booking)} />
        )}
        header={
          <SearchField
            label={t('billing.unpaid.search')}
            value={searchText}
            onChange={setSearchText}
          />
        }
        empty={
          <EmptyState
            icon={search ? 'search-outline' : 'checkmark-done-outline'}
            tone={search ? 'tint' : 'success'}
            title={t(search ? 'billing.unpaid.noMatchTitle' : 'billing.unpaid.emptyTitle')}
            message={t(search ? 'billing.unpaid.noMatchMessage' : 'billing.unpaid.emptyMessage')}
          />
        }
      />
      {selectedBooking && (
        <RecordPaymentSheet
          bookingId={selectedBooking.bookingId}
          subtitle={joinParts(formatRupees(selectedBooking.amountDue), selectedBooking.reference)}
          onClose={() => setSelectedBooking(null)}
        />
      )}
    </ListScreen>
  );
}
