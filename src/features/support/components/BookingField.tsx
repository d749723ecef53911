import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { useBooking } from '@/features/bookings/hooks/useBooking';
import { useBookings } from '@/features/bookings/hooks/useBookings';
import { SERVICE_ICONS } from '@/features/bookings/serviceIcons';
import { formatRelativeDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';
import {
  Button,
  EmptyState,
  Field,
  IconButton,
  ListRow,
  PagedList,
  Sheet,
} from '@/shared/components';

type BookingOutline = Pick<BookingListItem, 'reference' | 'siteName' | 'date'>;

function describeBooking({ reference, siteName, date }: BookingOutline): string {
  return joinParts(reference, siteName, formatRelativeDate(date));
}

function BookingSheet(props: { onSelect: (id: string) => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const selectBooking = (bookingId: string): void => {
    props.onSelect(bookingId);
    props.onClose();
  };
  return (
    <Sheet containsList title={t('support.form.chooseBooking')} onClose={props.onClose}>
      <PagedList
        query={useBookings({})}
        getKey={({ id }) => id}
        renderItem={(booking) => (
          <ListRow
            icon={SERVICE_ICONS[booking.serviceKind]}
            title={booking.serviceName}
            subtitle={describeBooking(booking)}
            onPress={() => selectBooking(booking.id)}
          />
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('support.form.noBookings.title')}
            message={t('support.form.noBookings.message')}
          />
        }
      />
    </Sheet>
  );
}

/** A provider cannot read a job that was taken from them, but may still attach it. */
function AttachedBooking(props: { bookingId: string; onRemove: () => void }): ReactNode {
  const { t } = useTranslation();
  const booking = useBooking(props.bookingId).data;
  return (
    <ListRow
      icon={booking ? SERVICE_ICONS[booking.serviceKind] : 'calendar-outline'}
      title={booking?.serviceName ?? t('support.form.attachedBooking')}
      subtitle={booking && describeBooking(booking)}
      trailing={
        <IconButton icon="close" label={t('support.form.removeBooking')} onPress={props.onRemove} />
      }
    />
  );
}

interface BookingFieldProps {
  bookingId: string | null;
  onChange: (bookingId: string | null) => void;
  error?: string;
}

export function BookingField({ bookingId, onChange, error }: BookingFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Field label={t('common.optional', { label: t('support.form.booking') })} error={error}>
      {bookingId ? (
        <AttachedBooking bookingId={bookingId} onRemove={() => onChange(null)} />
      ) : (
        <Button
          compact
          variant="secondary"
          icon="calendar-outline"
          label={t('support.form.chooseBooking')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && <BookingSheet onSelect={onChange} onClose={() => setIsChoosing(false)} />}
    </Field>
  );
}
