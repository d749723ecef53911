import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { Button, Column } from '@/shared/components';

/** What the customer can do about the issues in a report. */
export function FollowUpActions({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, siteId, reference } = booking;
  const openTicketForm = (): void =>
    navigation.navigate('NewTicket', {
      bookingId,
      subject: t('bookings.detail.issueSubject', { reference }),
      message: booking.report?.issues ?? undefined,
    });
  return (
    <Column gap="xs">
      {!booking.siteDeleted && (
        <Button
          compact
          variant="secondary"
          icon="construct-outline"
          label={t('bookings.detail.bookFollowUp')}
          onPress={() => navigation.navigate('BookService', { siteId, serviceKind: 'preventive' })}
        />
      )}
      <Button variant="link" label={t('bookings.detail.askSupport')} onPress={openTicketForm} />
    </Column>
  );
}
