import type { UseMutationResult } from '@tanstack/react-query';

import { listDeletionRequests, purgeAccount, type DeletionRequest } from '@/api/generated';
import { useApiMutation, usePagedQuery, type PagedQuery } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';

export function useDeletionRequests(): PagedQuery<DeletionRequest> {
  return usePagedQuery(['deletions', 'requests'], (cursor) =>
    listDeletionRequests({ query: { cursor } }),
  );
}

export function usePurgeAccount(
  userId: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  return useApiMutation(() => purgeAccount({ path: { user_id: userId } }), {
    invalidates: ['deletions', 'notifications', 'tickets', ...BOOKING_TOPICS],
    onSuccess,
  });
}
