import type { UseQueryResult } from '@tanstack/react-query';

import {
  getOverview,
  getSetupStatus,
  listCoverageGaps,
  type CoverageGap,
  type Overview,
  type SetupStatus,
} from '@/api/generated';
import { useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';

/** Under the providers topic, so that approving the first provider completes its step. */
export function useSetupStatus(): UseQueryResult<SetupStatus> {
  return useApiQuery(['providers', 'setup'], () => getSetupStatus());
}

export function useOverview(): UseQueryResult<Overview> {
  return useApiQuery(['bookings', 'overview'], () => getOverview());
}

export function useCoverageGaps(): PagedQuery<CoverageGap> {
  return usePagedQuery(['providers', 'coverageGaps'], (cursor) =>
    listCoverageGaps({ query: { cursor } }),
  );
}
