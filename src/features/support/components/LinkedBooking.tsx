import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Role, TicketBooking } from '@/api/generated';
import { formatRelativeDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { spacing } from '@/lib/theme';
import { Card, ListRow } from '@/shared/components';

const BOOKING_ROUTES = {
  customer: 'BookingDetail',
  provider: 'JobDetail',
  admin: 'AdminBooking',
} as const satisfies Record<Role, string>;

/** Stays above the thread, so that the booking is one tap away however long the thread is. */
export function LinkedBooking({ booking }: { booking: TicketBooking }): ReactNode {
  const navigation = useNavigation();
  const { role } = useSession();
  const openBooking = (): void =>
    navigation.navigate(BOOKING_ROUTES[role], { bookingId: booking.id });
  return (
    <Card style={styles.booking}>
      <ListRow
        icon="calendar-outline"
        title={booking.serviceName}
        subtitle={joinParts(booking.reference, formatRelativeDate(booking.date))}
        onPress={booking.canOpen ? openBooking : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ booking: { paddingVertical: spacing.sm } });
