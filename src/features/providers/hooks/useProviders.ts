import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  approveProvider,
  declineProviderChanges,
  getProvider,
  getProviderCounts,
  listProviders,
  rejectProvider,
  type ProviderCounts,
  type ProviderDetail,
  type ProviderListItem,
  type ProviderProfileResponse,
} from '@/api/generated';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';
import { BOOKING_TOPICS } from '@/lib/queryCache';

export type ProviderView = keyof ProviderCounts;

const DECISION_CALLS = {
  approve: approveProvider,
  approveChanges: approveProvider,
  reject: rejectProvider,
  revoke: rejectProvider,
  declineChanges: declineProviderChanges,
};

export type Decision = keyof typeof DECISION_CALLS;

/** A search covers every view. */
export function useProviders(view: ProviderView, search: string): PagedQuery<ProviderListItem> {
  const filter = search ? { search } : { view };
  return usePagedQuery(['providers', 'list', filter], (cursor) =>
    listProviders({ query: { ...filter, cursor } }),
  );
}

export function useProviderCounts(): UseQueryResult<ProviderCounts> {
  return useApiQuery(['providers', 'counts'], () => getProviderCounts());
}

export function useProvider(userId: string): UseQueryResult<ProviderDetail> {
  return useApiQuery(['providers', 'detail', userId], () =>
    getProvider({ path: { user_id: userId } }),
  );
}

/** The server refuses the decision if the profile no longer matches `provider`. */
export function useProviderDecision(
  provider: ProviderDetail,
  decision: Decision,
): UseMutationResult<ProviderProfileResponse, Error, string | null> {
  const { status, businessName, idDocumentId, pendingBusinessName, pendingIdDocumentId } = provider;
  const expected = { status, businessName, idDocumentId, pendingBusinessName, pendingIdDocumentId };
  return useApiMutation(
    (note) =>
      DECISION_CALLS[decision]({ path: { user_id: provider.userId }, body: { note, expected } }),
    { invalidates: BOOKING_TOPICS },
  );
}
