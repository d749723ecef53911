import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { Button, Row, Text } from '@/shared/components';

import { CancelBookingSheet } from './CancelBookingSheet';
import { RatingSheet } from './RatingSheet';

/** The customer's actions, for the footer of the booking's detail. */
export function BookingActions({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'rating' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: bookingId, status, canCancel, serviceId, serviceKind } = booking;
  const isPast = status === 'completed' || status === 'cancelled';
  const siteId = booking.siteDeleted ? undefined : booking.siteId;

  return (
    <>
      <Row align="flex-start">
        {canCancel && (
          <>
            <Button
              fill
              disabled={!isOnline}
              variant="secondary"
              label={t('bookings.cancel.action')}
              onPress={() => setOpenSheet('cancel')}
            />
            <Button
              fill
              disabled={!isOnline}
              label={t('bookings.reschedule.action')}
              onPress={() => navigation.navigate('Reschedule', { bookingId })}
            />
          </>
        )}
        {!canCancel && !isPast && (
          <Button
            fill
            icon="chatbubbles-outline"
            label={t('bookings.contactSupport')}
            onPress={() => navigation.navigate('NewTicket', { bookingId })}
          />
        )}
        {status === 'completed' && !booking.rating && (
          <Button
            fill
            variant="secondary"
            icon="star-outline"
            label={t('bookings.rating.action')}
            onPress={() => setOpenSheet('rating')}
          />
        )}
        {isPast && (
          <Button
            fill
            label={t('bookings.detail.bookAgain')}
            onPress={() => navigation.navigate('BookService', { siteId, serviceId, serviceKind })}
          />
        )}
      </Row>
      {canCancel && !isOnline && (
        <Text variant="detail" color="textMuted" align="center">
          {t('common.offline.action')}
        </Text>
      )}
      {openSheet === 'cancel' && <CancelBookingSheet booking={booking} onClose={closeSheet} />}
      <RatingSheet booking={booking} isOpen={openSheet === 'rating'} onClose={closeSheet} />
    </>
  );
}
