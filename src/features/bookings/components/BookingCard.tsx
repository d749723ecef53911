import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingListItem } from '@/api/generated';
import { countDaysUntil, formatDate, formatRelativeDate, getToday } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { Card, Column, Divider, Row, Text } from '@/shared/components';

import { isVisitMissed } from '../schedule';
import { DateTile } from './DateTile';
import { StatusChip } from './StatusChip';
import { VerifiedBadge } from './VerifiedBadge';

/** Adds what the date tile lacks: the weekday, or the year when it is not the current one. */
function formatDay(date: string): string {
  const isThisYear = date.slice(0, 4) === getToday().slice(0, 4);
  const isNear = Math.abs(countDaysUntil(date)) <= 1;
  return isThisYear && !isNear ? formatDate(date, 'weekdayLong') : formatRelativeDate(date);
}

function ProgressNote({ booking }: { booking: BookingListItem }): ReactNode {
  const { t } = useTranslation();
  if (isVisitMissed(booking)) {
    return (
      <Text variant="detailStrong" color="error" align="right" fill>
        {t('bookings.card.missed')}
      </Text>
    );
  }
  if (booking.providerName && booking.status !== 'cancelled') {
    return (
      <Row fill gap="xs" justify="flex-end">
        {booking.providerVerified && <VerifiedBadge />}
        <Text variant="detail" color="textMuted" numberOfLines={1} style={styles.providerName}>
          {booking.providerName}
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="detail" color="textMuted" align="right" fill>
      {booking.status === 'requested' ? t('bookings.findingProvider') : booking.reference}
    </Text>
  );
}

interface BookingCardProps {
  booking: BookingListItem;
  onPress: () => void;
}

export function BookingCard({ booking, onPress }: BookingCardProps): ReactNode {
  const { t } = useTranslation();
  const time = t(`bookings.card.${booking.slot}`, { day: formatDay(booking.date) });
  return (
    <Card onPress={() => onPress()}>
      <Row>
        <DateTile date={booking.date} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{booking.serviceName}</Text>
          <Text variant="detail" color="textMuted">
            {joinParts(booking.siteName, time)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row>
        <StatusChip status={booking.status} />
        <ProgressNote booking={booking} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ providerName: { flexShrink: 1 } });
