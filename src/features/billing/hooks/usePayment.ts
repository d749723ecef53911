import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  deletePayment,
  getPayment,
  listUnpaidBookings,
  recordCashPayment,
  savePayment,
  type PaymentRecord,
  type PaymentResponse,
  type UnpaidBooking,
} from '@/api/generated';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';

export function usePayment(bookingId: string): UseQueryResult<PaymentResponse> {
  return useApiQuery(['bookings', 'payment', bookingId], () =>
    getPayment({ path: { booking_id: bookingId } }),
  );
}

export function useRecordCash(
  bookingId: string,
  onSuccess: () => void,
): UseMutationResult<PaymentResponse, Error, void> {
  return useApiMutation(() => recordCashPayment({ path: { booking_id: bookingId } }), {
    invalidates: ['bookings'],
    onSuccess,
  });
}

/** A null record marks the booking as unpaid. */
export function useSavePayment(
  bookingId: string,
  onSuccess: () => void,
): UseMutationResult<PaymentResponse, Error, PaymentRecord | null> {
  const path = { booking_id: bookingId };
  return useApiMutation(
    (body: PaymentRecord | null) => (body ? savePayment({ path, body }) : deletePayment({ path })),
    { invalidates: ['bookings'], onSuccess },
  );
}

export function useUnpaidBookings(search: string): PagedQuery<UnpaidBooking> {
  return usePagedQuery(['bookings', 'unpaid', { search }], (cursor) =>
    listUnpaidBookings({ query: { reference: search || undefined, cursor } }),
  );
}
