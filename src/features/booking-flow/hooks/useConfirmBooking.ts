import type { UseMutationResult } from '@tanstack/react-query';

import { createBooking, type BookingCreate, type BookingDetail } from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { useClientId } from '@/shared/hooks/useClientId';

// Refetching the quotes shows the new price after a `quote_changed` refusal.
const AFFECTED_TOPICS = [...BOOKING_TOPICS, 'services'] as const;

export function useConfirmBooking(): UseMutationResult<BookingDetail, Error, BookingCreate> {
  const clientId = useClientId();
  return useApiMutation(
    (body: BookingCreate) => createBooking({ body: { ...body, id: clientId.getId(body) } }),
    { invalidates: AFFECTED_TOPICS, onSuccess: cacheBooking },
  );
}
