import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  getProviderProfile,
  saveProviderProfile,
  type ProviderApplication,
  type ProviderProfileLookup,
  type ProviderProfileResponse,
} from '@/api/generated';
import { useApiMutation, useApiQuery } from '@/lib/queries';
import { queryClient } from '@/lib/queryCache';

const QUERY_KEY = ['providers', 'own'] as const;

export function useOwnProfile(): UseQueryResult<ProviderProfileLookup> {
  return useApiQuery(QUERY_KEY, () => getProviderProfile());
}

export function useSaveOwnProfile(): UseMutationResult<
  ProviderProfileResponse,
  Error,
  ProviderApplication
> {
  return useApiMutation((body: ProviderApplication) => saveProviderProfile({ body }), {
    invalidates: ['providers'],
    onSuccess: (profile) => queryClient.setQueryData(QUERY_KEY, { profile }),
  });
}
