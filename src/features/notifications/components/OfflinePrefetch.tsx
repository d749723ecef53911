/** Keeps the main reads cached for offline use, whether or not their screens were opened. */
import { useEffect, type ReactNode } from 'react';

import { getBooking, type BookingDetail, type BookingListItem } from '@/api/generated';
import { getBookingKey } from '@/features/bookings/hooks/useBooking';
import { useBookings } from '@/features/bookings/hooks/useBookings';
import { useHome } from '@/features/home/hooks/useHome';
import { useContentFeed } from '@/features/learn/hooks/useContentFeed';
import { useSites } from '@/features/sites/hooks/useSites';
import { queryClient } from '@/lib/queryCache';
import { useSession } from '@/lib/SessionContext';
import { usePublicSettings } from '@/shared/hooks/usePublicSettings';

const MAX_PREFETCHED_BOOKINGS = 60;
// Every booking event invalidates every detail. Refetching them all each time would waste data.
const DETAIL_REFRESH_INTERVAL_MS = 10 * 60 * 1000;
const COMPARED_FIELDS = ['status', 'date', 'slot', 'providerId', 'siteName', 'pincode'] as const;

function isDetailOutdated(item: BookingListItem): boolean {
  const state = queryClient.getQueryState<BookingDetail>(getBookingKey(item.id));
  if (!state?.data || Date.now() - state.dataUpdatedAt > DETAIL_REFRESH_INTERVAL_MS) return true;
  return COMPARED_FIELDS.some((field) => state.data?.[field] !== item[field]);
}

/** Fetches one at a time, so that the open screen's requests are not delayed. */
async function prefetchDetails(items: BookingListItem[], signal: AbortSignal): Promise<void> {
  for (const item of items.slice(0, MAX_PREFETCHED_BOOKINGS)) {
    if (signal.aborted) return;
    if (!isDetailOutdated(item)) continue;
    await queryClient.prefetchQuery({
      queryKey: getBookingKey(item.id),
      queryFn: async () => (await getBooking({ path: { booking_id: item.id } })).data,
      staleTime: 0,
    });
  }
}

function UpcomingBookingsPrefetch(): ReactNode {
  usePublicSettings();
  const { data, dataUpdatedAt, hasNextPage, isSuccess, isFetching, fetchNextPage } = useBookings({
    period: 'upcoming',
  });
  const needsNextPage =
    isSuccess && !isFetching && hasNextPage && data.length < MAX_PREFETCHED_BOOKINGS;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, dataUpdatedAt]);

  useEffect(() => {
    const controller = new AbortController();
    void prefetchDetails(data ?? [], controller.signal);
    return () => controller.abort();
  }, [data, dataUpdatedAt]);

  return null;
}

function CustomerPrefetch(): ReactNode {
  useHome();
  useSites({ sort: 'name' });
  useBookings({ period: 'past' });
  useContentFeed({ type: ['reel'] });
  useContentFeed({ type: ['tip', 'update'] });
  return <UpcomingBookingsPrefetch />;
}

export function OfflinePrefetch(): ReactNode {
  const { role } = useSession();
  if (role === 'admin') return null;
  return role === 'customer' ? <CustomerPrefetch /> : <UpcomingBookingsPrefetch />;
}
