import type { UseMutationResult } from '@tanstack/react-query';

import {
  cancelBooking,
  rateBooking,
  rescheduleBooking,
  type BookingDetail,
  type BookingSchedule,
  type RatingCreate,
  type ReasonRequest,
} from '@/api/generated';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';

import { cacheBooking } from './useBooking';

type BookingMutation<Body> = UseMutationResult<BookingDetail, Error, Body>;

const MUTATION_OPTIONS = { invalidates: BOOKING_TOPICS, onSuccess: cacheBooking };

export function useCancelBooking(bookingId: string): BookingMutation<ReasonRequest> {
  return useApiMutation(
    (body: ReasonRequest) => cancelBooking({ path: { booking_id: bookingId }, body }),
    MUTATION_OPTIONS,
  );
}

export function useRescheduleBooking(bookingId: string): BookingMutation<BookingSchedule> {
  return useApiMutation(
    (body: BookingSchedule) => rescheduleBooking({ path: { booking_id: bookingId }, body }),
    MUTATION_OPTIONS,
  );
}

export function useRateBooking(bookingId: string): BookingMutation<RatingCreate> {
  return useApiMutation(
    (body: RatingCreate) => rateBooking({ path: { booking_id: bookingId }, body }),
    MUTATION_OPTIONS,
  );
}
