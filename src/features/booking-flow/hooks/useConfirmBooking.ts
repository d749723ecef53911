import type { UseMutationResult } from '@tanstack/react-query';

import {
  createBooking,
  createBookingBatch,
  type BatchCreate,
  type BatchResult,
} from '@/api/generated';
import { cacheBooking } from '@/features/bookings/hooks/useBooking';
import { useApiMutation } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';
import { useClientId } from '@/shared/hooks/useClientId';

// Refetching the quotes shows the new price after a `quote_changed` refusal.
const AFFECTED_TOPICS = [...BOOKING_TOPICS, 'services'] as const;

/** One site uses the single call, which returns its detail and throws for a taken slot. */
async function sendBookings(body: BatchCreate): Promise<{ data: BatchResult }> {
  const { items, ...commonFields } = body;
  const [item] = items;
  if (!item || items.length > 1) return createBookingBatch({ body });
  const { data: booking } = await createBooking({ body: { ...commonFields, ...item } });
  cacheBooking(booking);
  return { data: { bookings: [booking], refusals: [] } };
}

export function useConfirmBooking(): UseMutationResult<BatchResult, Error, BatchCreate> {
  const clientId = useClientId();
  return useApiMutation(
    (body: BatchCreate) => sendBookings({ ...body, id: clientId.getId(body) }),
    { invalidates: AFFECTED_TOPICS },
  );
}
