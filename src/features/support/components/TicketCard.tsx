import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TicketResponse } from '@/api/generated';
import { formatTimestamp } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { Avatar, Card, Chip, Column, IconTile, Row, Text } from '@/shared/components';

import { TicketStatusChip } from './TicketStatusChip';

export function TicketCard({ ticket }: { ticket: TicketResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useSession().role === 'admin';
  const { requester, booking } = ticket;
  const requesterName = requester?.name ?? t('support.deletedAccount');
  const isWaiting = isAdmin && ticket.status === 'open';

  return (
    <Card onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}>
      <Row align="flex-start">
        {isAdmin && requester ? (
          <Avatar name={requester.name} tone="tint" />
        ) : (
          <IconTile name={booking ? 'calendar-outline' : 'chatbubble-outline'} />
        )}
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {ticket.subject}
          </Text>
          {isAdmin && (
            <Text variant="detailStrong" color="textSecondary" numberOfLines={1}>
              {joinParts(requesterName, requester && t(`common.roles.${requester.role}`))}
            </Text>
          )}
          <Text variant="detail" color={ticket.isUnread ? 'text' : 'textMuted'} numberOfLines={2}>
            {ticket.lastMessagePreview}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Row wrap gap="xs" style={styles.chips}>
          {!isAdmin && <TicketStatusChip status={ticket.status} />}
          {ticket.isUnread && <Chip label={t('support.unread')} tone="accent" />}
          {isAdmin && booking && <Chip label={booking.reference} tone="neutral" />}
        </Row>
        <Text variant="detail" color="textMuted">
          {isWaiting
            ? t('support.inbox.waitingSince', { time: formatTimestamp(ticket.statusChangedAt) })
            : formatTimestamp(ticket.lastMessageAt)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ chips: { flexShrink: 1 } });
