import type { UseQueryResult } from '@tanstack/react-query';

import { getPublicSettings, type PublicSettings } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

const STALE_TIME_MS = 60 * 60 * 1000;

/** The operator's contact and slot hours. */
export function usePublicSettings(): UseQueryResult<PublicSettings> {
  return useApiQuery(['business', 'public'], () => getPublicSettings(), {
    staleTime: STALE_TIME_MS,
  });
}
