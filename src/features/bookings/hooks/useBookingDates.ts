import type { UseQueryResult } from '@tanstack/react-query';

import { listBookingDates, type BookableDate } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

/** The dates that the signed-in user may choose, in ascending order. */
export function useBookingDates(): UseQueryResult<BookableDate[]> {
  return useApiQuery(['bookings', 'dates'], async () => ({
    data: (await listBookingDates()).data.items,
  }));
}
