import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { formatRupees, joinParts } from '@/lib/format';
import { useSession } from '@/lib/SessionContext';
import { showToast } from '@/lib/toast';
import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  ErrorNotice,
  ListRow,
  QueryContent,
  Screen,
  ScreenFallback,
  SkeletonCards,
  Text,
} from '@/shared/components';

import { DeadlineNotice } from '../components/DeadlineNotice';
import { SchedulePicker, type ScheduleDraft } from '../components/SchedulePicker';
import { ScheduleSkeleton } from '../components/ScheduleSkeleton';
import { useBooking } from '../hooks/useBooking';
import { useRescheduleBooking } from '../hooks/useBookingActions';
import { useBookingDates } from '../hooks/useBookingDates';
import { useFormatSchedule } from '../hooks/useFormatSchedule';
import { SERVICE_ICONS } from '../serviceIcons';

function RescheduleUnavailable({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCustomer = useSession().role === 'customer';
  return (
    <Screen header={<BackHeader title={t('bookings.reschedule.action')} />}>
      <EmptyState
        icon="calendar-outline"
        title={t('bookings.reschedule.unavailableTitle')}
        message={t('bookings.reschedule.unavailable')}
      >
        {isCustomer && (
          <Button
            label={t('bookings.contactSupport')}
            onPress={() => navigation.navigate('NewTicket', { bookingId })}
          />
        )}
        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

function RescheduleForm({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCustomer = useSession().role === 'customer';
  const formatSchedule = useFormatSchedule();
  const dates = useBookingDates();
  const rescheduling = useRescheduleBooking(booking.id);
  const [draft, setDraft] = useState<ScheduleDraft>({ date: booking.date, slot: booking.slot });
  const day = dates.data?.find(({ date }) => date === draft.date);
  const isChanged = draft.date !== booking.date || draft.slot !== booking.slot;

  const changeDraft = (value: ScheduleDraft): void => {
    rescheduling.reset();
    setDraft(value);
  };
  const finishRescheduling = (updatedBooking: BookingDetail): void => {
    showToast(t('bookings.reschedule.done', { schedule: formatSchedule(updatedBooking) }));
    navigation.goBack();
  };
  const saveSchedule = (date: string): void =>
    rescheduling.mutate({ date, slot: draft.slot }, { onSuccess: finishRescheduling });

  // Cancelling and rescheduling have the same conditions. A move to tomorrow ends both, and the
  // form stays until the screen has closed.
  if (!booking.canCancel && !rescheduling.isPending && !rescheduling.isSuccess) {
    return <RescheduleUnavailable bookingId={booking.id} />;
  }

  const footer = (
    <>
      <ErrorNotice error={rescheduling.error} />
      <Button
        requiresConnection
        label={t('bookings.reschedule.save')}
        disabled={!day || !isChanged}
        loading={rescheduling.isPending}
        onPress={() => day && saveSchedule(day.date)}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('bookings.reschedule.action')} />} footer={footer}>
      <Card>
        <ListRow
          icon={SERVICE_ICONS[booking.serviceKind]}
          title={joinParts(booking.serviceName, booking.siteName)}
          subtitle={t('bookings.reschedule.current', { schedule: formatSchedule(booking) })}
        />
        <Divider />
        <Text variant="detail" color="textSecondary">
          {t('bookings.reschedule.priceKept', { total: formatRupees(booking.total) })}
        </Text>
      </Card>
      <QueryContent query={dates} skeleton={<ScheduleSkeleton />}>
        {(days) => <SchedulePicker dates={days} value={draft} onChange={changeDraft} />}
      </QueryContent>
      {isCustomer && day && <DeadlineNotice day={day} />}
    </Screen>
  );
}

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>): ReactNode {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  if (query.data) return <RescheduleForm booking={query.data} />;
  const skeleton = (
    <Column>
      <SkeletonCards count={1} />
      <ScheduleSkeleton />
    </Column>
  );
  return (
    <ScreenFallback title={t('bookings.reschedule.action')} query={query} skeleton={skeleton} />
  );
}
