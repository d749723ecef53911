import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { formatDate, formatTime, formatTimestamp, toBusinessDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { colors, radii } from '@/lib/theme';
import { Card, Column, Divider, Icon, Row, Text } from '@/shared/components';

import { listChanges, listMilestones, type Milestone } from '../timeline';

const MARKER_SIZE = 24;
// Four labels share one row, so they cannot grow as much as other text.
const MAX_LABEL_FONT_SCALE = 1.1;

/** The time for a step on the day of the visit, and otherwise the date. */
function formatMilestoneTime({ type, reachedAt }: Milestone, visitDate: string): string {
  if (!reachedAt) return '';
  const date = toBusinessDate(reachedAt);
  const isPartOfVisit = (type === 'started' || type === 'completed') && date === visitDate;
  return isPartOfVisit ? formatTime(reachedAt) : formatDate(date, 'short');
}

function Connector({ target }: { target: Milestone | undefined }): ReactNode {
  const color = target?.reachedAt ? colors.success : colors.buttonOutline;
  return <View style={[styles.connector, target && { backgroundColor: color }]} />;
}

function Marker({ milestone }: { milestone: Milestone }): ReactNode {
  if (!milestone.reachedAt) return <View style={[styles.marker, styles.pendingMarker]} />;
  const isCancellation = milestone.type === 'cancelled';
  return (
    <View style={[styles.marker, isCancellation && styles.cancelledMarker]}>
      <Icon name={isCancellation ? 'close' : 'checkmark'} size={15} color={colors.white} />
    </View>
  );
}

/** The booking's progress, followed by changes such as a new date. */
export function BookingTimeline({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const milestones = listMilestones(booking);
  const changes = listChanges(booking);
  return (
    <Card>
      <Row gap="none" align="flex-start" style={styles.milestones}>
        {milestones.map((milestone, index) => {
          const label = t(`bookings.timeline.${milestone.type}`);
          const time = formatMilestoneTime(milestone, booking.date);
          return (
            <Column
              key={milestone.type}
              accessible
              role="img"
              aria-label={`${label}: ${time || t('bookings.timeline.pending')}`}
              fill
              gap="xs"
            >
              <Row gap="none">
                <Connector target={index > 0 ? milestone : undefined} />
                <Marker milestone={milestone} />
                <Connector target={milestones[index + 1]} />
              </Row>
              <Column gap="none">
                <Text
                  variant="caption"
                  color={time ? 'text' : 'textMuted'}
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {label}
                </Text>
                <Text
                  variant="detail"
                  color="textMuted"
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {time}
                </Text>
              </Column>
            </Column>
          );
        })}
      </Row>
      {changes.length > 0 && <Divider />}
      {changes.map(({ type, reason, createdAt }, index) => (
        <Column key={index} accessible gap="none">
          <Text variant="detailStrong">{t(`bookings.timeline.changes.${type}`)}</Text>
          <Text variant="detail" color="textMuted">
            {joinParts(formatTimestamp(createdAt), reason)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  milestones: { marginHorizontal: -MARKER_SIZE / 2 },
  connector: { flex: 1, height: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
  pendingMarker: {
    borderWidth: 2,
    borderColor: colors.buttonOutline,
    backgroundColor: colors.card,
  },
  cancelledMarker: { backgroundColor: colors.error },
});
