import type { UseQueryResult } from '@tanstack/react-query';

import { getSite, listSites, type SiteOverview } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

interface Preselection {
  siteId?: string;
}

async function fetchInitialSites({ siteId }: Preselection): Promise<SiteOverview[]> {
  if (siteId) return [(await getSite({ path: { site_id: siteId } })).data];
  const { items } = (await listSites({ query: { limit: 2 } })).data;
  return items.length === 1 ? items : [];
}

/** The sites that are selected when the flow opens: those in the route, or the only one. */
export function useInitialSites(preselection: Preselection): UseQueryResult<SiteOverview[]> {
  return useApiQuery(
    ['sites', 'preselection', preselection],
    async () => ({ data: await fetchInitialSites(preselection) }),
    { gcTime: 0 },
  );
}
