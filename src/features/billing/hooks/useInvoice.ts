import type { UseQueryResult } from '@tanstack/react-query';

import { getInvoice, type InvoiceResponse } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

export function useInvoice(bookingId: string): UseQueryResult<InvoiceResponse> {
  return useApiQuery(['bookings', 'invoice', bookingId], () =>
    getInvoice({ path: { booking_id: bookingId } }),
  );
}
