import type { UseQueryResult } from '@tanstack/react-query';

import { getBooking, type BookingDetail } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';
import { queryClient, type TopicKey } from '@/lib/queryCache';

export function getBookingKey(bookingId: string): TopicKey {
  return ['bookings', 'detail', bookingId];
}

export function useBooking(bookingId: string): UseQueryResult<BookingDetail> {
  return useApiQuery(getBookingKey(bookingId), () =>
    getBooking({ path: { booking_id: bookingId } }),
  );
}

/** Stores the booking that a write returned, so that its detail draws without a request. */
export function cacheBooking(booking: BookingDetail): void {
  queryClient.setQueryData(getBookingKey(booking.id), booking);
}
