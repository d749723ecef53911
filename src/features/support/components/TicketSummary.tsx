import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Role, TicketBooking, TicketResponse } from '@/api/generated';
import { formatRelativeDate } from '@/lib/dates';
import { formatPhone, joinParts } from '@/lib/format';
import { callPhone } from '@/lib/links';
import { useSession } from '@/lib/SessionContext';
import { spacing } from '@/lib/theme';
import { Avatar, Card, IconButton, ListRow, Row, Text } from '@/shared/components';

import { TicketStatusChip } from './TicketStatusChip';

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

function RequesterRow({ requester }: Pick<TicketResponse, 'requester'>): ReactNode {
  const { t } = useTranslation();
  if (!requester) {
    return <ListRow icon="person-outline" tone="neutral" title={t('support.deletedAccount')} />;
  }
  const { name, phone, role } = requester;
  return (
    <ListRow
      leading={<Avatar name={name} tone="tint" />}
      title={name}
      subtitle={joinParts(t(`common.roles.${role}`), phone && formatPhone(phone))}
      trailing={
        phone && (
          <IconButton
            icon="call-outline"
            label={t('support.detail.callRequester', { name })}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}

export function TicketSummary({ ticket }: { ticket: TicketResponse }): ReactNode {
  const isAdmin = useSession().role === 'admin';
  return (
    <Card>
      <Row align="flex-start">
        <Text role="heading" variant="section" fill>
          {ticket.subject}
        </Text>
        <TicketStatusChip status={ticket.status} />
      </Row>
      {isAdmin && <RequesterRow requester={ticket.requester} />}
    </Card>
  );
}

const styles = StyleSheet.create({ booking: { paddingVertical: spacing.sm } });
