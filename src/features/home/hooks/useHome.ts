import type { UseQueryResult } from '@tanstack/react-query';

import { getHome, type HomeResponse } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

export function useHome(): UseQueryResult<HomeResponse> {
  return useApiQuery(['home'], () => getHome());
}
