import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationResponse, NotificationType } from '@/api/generated';
import { formatTime } from '@/lib/dates';
import { useSession } from '@/lib/SessionContext';
import { colors, radii, spacing, type Tone } from '@/lib/theme';
import { Card, Column, IconTile, Row, Text, type IconName } from '@/shared/components';

import { openSubject } from '../openSubject';

const TILES: Record<NotificationType, { name: IconName; tone: Tone }> = {
  application_approved: { name: 'shield-checkmark-outline', tone: 'success' },
  application_rejected: { name: 'shield-outline', tone: 'danger' },
  application_submitted: { name: 'id-card-outline', tone: 'info' },
  batch_requested: { name: 'albums-outline', tone: 'info' },
  booking_assigned: { name: 'person-add-outline', tone: 'teal' },
  booking_cancelled: { name: 'close-circle-outline', tone: 'danger' },
  booking_completed: { name: 'checkmark-circle-outline', tone: 'success' },
  booking_declined: { name: 'person-remove-outline', tone: 'warning' },
  booking_incident: { name: 'warning-outline', tone: 'danger' },
  booking_rated: { name: 'star-outline', tone: 'tint' },
  booking_requested: { name: 'calendar-outline', tone: 'info' },
  booking_rescheduled: { name: 'calendar-outline', tone: 'teal' },
  booking_start_reverted: { name: 'arrow-undo-outline', tone: 'warning' },
  booking_started: { name: 'water-outline', tone: 'warning' },
  booking_unassigned: { name: 'person-remove-outline', tone: 'warning' },
  deletion_requested: { name: 'trash-outline', tone: 'danger' },
  payment_recorded: { name: 'wallet-outline', tone: 'success' },
  reminder: { name: 'alarm-outline', tone: 'tint' },
  ticket_created: { name: 'chatbubbles-outline', tone: 'info' },
  ticket_reply: { name: 'chatbubbles-outline', tone: 'info' },
};

// A newer server can send a type that this version of the app does not know.
const DEFAULT_TILE = { name: 'notifications-outline' } as const;

export function NotificationCard({ entry }: { entry: NotificationResponse }): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const { id, type, subjectId, title, body, isRead } = entry;
  const time = formatTime(entry.createdAt);
  const label = [title, body, time].join(', ');
  return (
    <Card
      aria-label={isRead ? label : t('notifications.unreadEntry', { label })}
      onPress={() =>
        openSubject({ type, subjectId, notificationId: isRead ? undefined : id }, role)
      }
    >
      <Row align="flex-start">
        <IconTile {...(TILES[type] ?? DEFAULT_TILE)} />
        <Column fill gap="none">
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text variant="detail" color={isRead ? 'textMuted' : 'textSecondary'} numberOfLines={4}>
            {body}
          </Text>
          <Text variant="caption" color={isRead ? 'textMuted' : 'accentText'} style={styles.time}>
            {time}
          </Text>
        </Column>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { marginTop: spacing.xs },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.round,
    backgroundColor: colors.error,
  },
});
