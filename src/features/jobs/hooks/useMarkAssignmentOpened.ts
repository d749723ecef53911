import { useEffect } from 'react';

import { markAssignmentOpened, type BookingDetail } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { useApiMutation } from '@/lib/queries';

/** Tells the admin that the provider has seen this job, and again after each new date or slot. */
export function useMarkAssignmentOpened(job: BookingDetail | undefined): void {
  const isOnline = useIsOnline();
  const { mutate } = useApiMutation(
    (bookingId: string) => markAssignmentOpened({ path: { booking_id: bookingId } }),
    { invalidates: [] },
  );
  const { id, status, date, slot } = job ?? {};
  useEffect(() => {
    if (id && status === 'assigned' && isOnline) mutate(id);
  }, [id, status, date, slot, isOnline, mutate]);
}
