import type { UseQueryResult } from '@tanstack/react-query';

import {
  getAdminBooking,
  getQueueCounts,
  listBatchProviders,
  listBookingProviders,
  listQueue,
  type AdminBookingDetail,
  type ListQueueData,
  type ProviderCandidate,
  type QueueCounts,
  type QueueItem,
} from '@/api/generated';
import { useApiQuery, usePagedQuery, type Page, type PagedQuery } from '@/lib/queries';

export type QueueView = NonNullable<NonNullable<ListQueueData['query']>['view']>;

type CandidatesQuery = UseQueryResult<Page<ProviderCandidate>>;

// Every assignment changes the ranking, so a closed sheet keeps none.
const UNCACHED = { gcTime: 0 };

export function useQueue(view: QueueView, search: string): PagedQuery<QueueItem> {
  return usePagedQuery(['bookings', 'queue', view, search], (cursor) =>
    listQueue({ query: { view, search: search || undefined, cursor } }),
  );
}

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useApiQuery(['bookings', 'queue-counts'], () => getQueueCounts());
}

export function useAdminBooking(bookingId: string): UseQueryResult<AdminBookingDetail> {
  return useApiQuery(['bookings', 'admin-detail', bookingId], () =>
    getAdminBooking({ path: { booking_id: bookingId } }),
  );
}

export function useBookingProviders(bookingId: string): CandidatesQuery {
  return useApiQuery(
    ['providers', 'candidates', bookingId],
    () => listBookingProviders({ path: { booking_id: bookingId } }),
    UNCACHED,
  );
}

export function useBatchProviders(bookingIds: string[]): CandidatesQuery {
  return useApiQuery(
    ['providers', 'candidates', bookingIds],
    () => listBatchProviders({ query: { bookingIds } }),
    UNCACHED,
  );
}
