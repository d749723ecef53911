import { listBookings, type BookingListItem, type ListBookingsData } from '@/api/generated';
import { usePagedQuery, type PagedQuery } from '@/lib/queries';

type BookingFilter = Omit<NonNullable<ListBookingsData['query']>, 'cursor' | 'limit'>;

export type BookingPeriod = NonNullable<BookingFilter['period']>;

export function useBookings(filter: BookingFilter): PagedQuery<BookingListItem> {
  return usePagedQuery(['bookings', 'list', filter], (cursor) =>
    listBookings({ query: { ...filter, cursor } }),
  );
}
