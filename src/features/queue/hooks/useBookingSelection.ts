import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueItem } from '@/api/generated';
import { showToast } from '@/lib/toast';

import { isReadyToAssign } from '../assignability';

const MAX_BATCH_SIZE = 50;

interface BookingSelection {
  bookings: QueueItem[];
  isSelected: (booking: QueueItem) => boolean;
  toggleBooking: (booking: QueueItem) => void;
  selectDate: (date: string) => void;
  clearSelection: () => void;
}

/** A booking counts as selected only while it is among `items` and ready to assign. */
export function useBookingSelection(items: QueueItem[] = []): BookingSelection {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const readyBookings = items.filter(isReadyToAssign);
  const bookings = readyBookings.filter(({ id }) => selectedIds.has(id));

  const selectBookings = (nextBookings: QueueItem[]): void => {
    const ids = [...new Set(nextBookings.map(({ id }) => id))];
    if (ids.length > MAX_BATCH_SIZE) showToast(t('queue.batch.limit', { limit: MAX_BATCH_SIZE }));
    setSelectedIds(new Set(ids.slice(0, MAX_BATCH_SIZE)));
  };
  const isSelected = (booking: QueueItem): boolean => bookings.includes(booking);

  return {
    bookings,
    isSelected,
    toggleBooking: (booking) =>
      selectBookings(
        isSelected(booking) ? bookings.filter((item) => item !== booking) : [...bookings, booking],
      ),
    selectDate: (date) =>
      selectBookings([...bookings, ...readyBookings.filter((item) => item.date === date)]),
    clearSelection: () => selectBookings([]),
  };
}
