import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem, SlotHoursSettings } from '@/api/generated';
import { StatusChip } from '@/features/bookings/components/StatusChip';
import { VerifiedBadge } from '@/features/bookings/components/VerifiedBadge';
import { isVisitMissed } from '@/features/bookings/schedule';
import { formatRelativeDate, formatTimeRange } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import { colors } from '@/lib/theme';
import { Card, Column, Divider, Icon, Overline, Row, Text } from '@/shared/components';

interface NextVisitCardProps {
  booking: BookingListItem;
  slotHours: SlotHoursSettings;
}

function getVisitPhase(booking: BookingListItem): 'current' | 'delayed' | 'next' {
  if (booking.status === 'in_progress') return 'current';
  return isVisitMissed(booking) ? 'delayed' : 'next';
}

export function NextVisitCard({ booking, slotHours }: NextVisitCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slot } = booking;
  const hours = formatTimeRange(slotHours[`${slot}Start`], slotHours[`${slot}End`]);
  return (
    <Card dark onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Row wrap justify="space-between">
        <Overline dark label={t(`home.visit.${getVisitPhase(booking)}`)} />
        <StatusChip status={booking.status} />
      </Row>
      <Column gap="none">
        <Text variant="section" color="white">
          {booking.serviceName}
        </Text>
        <Text variant="detail" color="textMutedOnDark">
          {joinParts(booking.siteName, `${formatRelativeDate(booking.date)}, ${hours}`)}
        </Text>
      </Column>
      <Divider dark />
      <Row gap="sm">
        {booking.providerVerified && <VerifiedBadge dark />}
        <Text fill variant="detailStrong" color="white">
          {booking.providerId ? booking.providerName : t('bookings.findingProvider')}
        </Text>
        <Icon name="chevron-forward" size={18} color={colors.white} />
      </Row>
    </Card>
  );
}
