import type { QueueItem } from '@/api/generated';
import { getToday } from '@/lib/dates';

type Booking = Pick<QueueItem, 'status' | 'date' | 'hasCoverage'>;

/** Why a requested or assigned booking cannot be given to a provider now, if there is a reason. */
export function getAssignmentBlocker(booking: Booking): 'datePassed' | 'noCoverage' | null {
  if (booking.date < getToday()) return 'datePassed';
  return booking.hasCoverage ? null : 'noCoverage';
}

export function isReadyToAssign(booking: Booking): boolean {
  return booking.status === 'requested' && getAssignmentBlocker(booking) === null;
}
