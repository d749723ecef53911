import { useEffect } from 'react';

import { useBooking } from '@/features/bookings/hooks/useBooking';

import { deleteDraft } from '../draftStore';
import { useDrafts } from './useDrafts';

/** Deletes the draft of a completed job, which remains when the report's response was lost. */
export function useAcceptedDraftCleanup(bookingId: string): void {
  const hasDraft = useDrafts()?.[bookingId] !== undefined;
  const isCompleted = useBooking(bookingId).data?.status === 'completed';
  useEffect(() => {
    if (hasDraft && isCompleted) void deleteDraft(bookingId);
  }, [hasDraft, isCompleted, bookingId]);
}
