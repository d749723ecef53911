import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingEventType, HistoryEvent } from '@/api/generated';
import { formatTimestamp } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { colors, spacing, type Tone } from '@/lib/theme';
import { Card, Column, IconTile, Row, Text, type IconName } from '@/shared/components';

const MARKERS: Record<BookingEventType, { name: IconName; tone: Tone }> = {
  requested: { name: 'add', tone: 'info' },
  assigned: { name: 'person-add-outline', tone: 'teal' },
  declined: { name: 'hand-left-outline', tone: 'danger' },
  unassigned: { name: 'person-remove-outline', tone: 'neutral' },
  started: { name: 'play-outline', tone: 'warning' },
  incident: { name: 'warning-outline', tone: 'danger' },
  start_reverted: { name: 'arrow-undo-outline', tone: 'neutral' },
  completed: { name: 'checkmark', tone: 'success' },
  rescheduled: { name: 'calendar-outline', tone: 'info' },
  cancelled: { name: 'close', tone: 'danger' },
  rated: { name: 'star-outline', tone: 'tint' },
  escalation_resolved: { name: 'checkmark-done', tone: 'success' },
};

function HistoryRow({ event, isLast }: { event: HistoryEvent; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const provider = event.providerName ?? t('queue.deletedAccount');
  const actor = t('queue.history.actor', {
    name: event.actorName ?? t('queue.deletedAccount'),
    role: t(`common.roles.${event.actorRole}`),
  });
  return (
    <Row accessible align="stretch">
      <Column gap="none" align="center">
        <IconTile size={32} {...MARKERS[event.type]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap="none" style={!isLast && styles.spaced}>
        <Text variant="bodyStrong">{t(`queue.history.events.${event.type}`, { provider })}</Text>
        {event.reason ? <Text color="textSecondary">{event.reason}</Text> : null}
        <Text variant="detail" color="textMuted">
          {joinParts(actor, formatTimestamp(event.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

/** Every event with its actor and reason, the newest first. */
export function BookingHistory({ events }: { events: HistoryEvent[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {[...events].reverse().map((event) => (
        <HistoryRow key={event.id} event={event} isLast={event === events[0]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spaced: { paddingBottom: spacing.lg },
});
