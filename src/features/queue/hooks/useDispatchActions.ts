import type { UseMutationResult } from '@tanstack/react-query';

import {
  assignBooking,
  assignBookings,
  resolveEscalations,
  revertStart,
  type AssignRequest,
  type BatchAssignRequest,
  type BatchAssignResponse,
  type BookingDetail,
  type ReasonRequest,
  type ResolveRequest,
} from '@/api/generated';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';

type BookingMutation<Body> = UseMutationResult<BookingDetail, Error, Body>;

const OPTIONS = { invalidates: BOOKING_TOPICS };

export function useAssignBooking(bookingId: string): BookingMutation<Required<AssignRequest>> {
  return useApiMutation(
    (body) => assignBooking({ path: { booking_id: bookingId }, body }),
    OPTIONS,
  );
}

export function useAssignBookings(): UseMutationResult<
  BatchAssignResponse,
  Error,
  BatchAssignRequest
> {
  return useApiMutation((body) => assignBookings({ body }), OPTIONS);
}

export function useRevertStart(bookingId: string): BookingMutation<ReasonRequest> {
  return useApiMutation((body) => revertStart({ path: { booking_id: bookingId }, body }), OPTIONS);
}

export function useResolveEscalations(bookingId: string): BookingMutation<ResolveRequest> {
  return useApiMutation(
    (body) => resolveEscalations({ path: { booking_id: bookingId }, body }),
    OPTIONS,
  );
}
