import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BookingDetail } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { Button, OfflineHint, Row } from '@/shared/components';

import { CancelBookingSheet } from './CancelBookingSheet';
import { RatingSheet } from './RatingSheet';

/** At least as wide as its label, so that the row wraps before a label does. */
function FooterButton(props: ComponentProps<typeof Button>): ReactNode {
  return (
    <View style={styles.button}>
      <Button {...props} />
    </View>
  );
}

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
      <Row wrap>
        {canCancel && (
          <>
            <FooterButton
              disabled={!isOnline}
              variant="secondary"
              label={t('bookings.cancel.shortAction')}
              accessibilityLabel={t('bookings.cancel.action')}
              onPress={() => setOpenSheet('cancel')}
            />
            <FooterButton
              disabled={!isOnline}
              label={t('bookings.reschedule.action')}
              onPress={() => navigation.navigate('Reschedule', { bookingId })}
            />
          </>
        )}
        {!canCancel && !isPast && (
          <FooterButton
            icon="chatbubbles-outline"
            label={t('bookings.contactSupport')}
            onPress={() => navigation.navigate('NewTicket', { bookingId })}
          />
        )}
        {status === 'completed' && !booking.rating && (
          <FooterButton
            variant="secondary"
            icon="star-outline"
            label={t('bookings.rating.action')}
            onPress={() => setOpenSheet('rating')}
          />
        )}
        {isPast && (
          <FooterButton
            label={t('bookings.detail.bookAgain')}
            onPress={() => navigation.navigate('BookService', { siteId, serviceId, serviceKind })}
          />
        )}
      </Row>
      {canCancel && <OfflineHint />}
      {openSheet === 'cancel' && <CancelBookingSheet booking={booking} onClose={closeSheet} />}
      <RatingSheet booking={booking} isOpen={openSheet === 'rating'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
