import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';

import { useBookings, type BookingPeriod } from '../hooks/useBookings';

export function NoBookings({ period }: { period: BookingPeriod }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNeverBooked = useBookings({}).data?.length === 0;
  return (
    <EmptyState
      title={t(hasNeverBooked ? 'bookings.list.emptyTitle' : `bookings.list.${period}.emptyTitle`)}
      message={t(`bookings.list.${period}.empty`)}
    >
      <Button
        label={t('bookings.bookService')}
        onPress={() => navigation.navigate('BookService')}
      />
    </EmptyState>
  );
}
