import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';

import { getSite, type SiteOverview } from '@/api/generated';
import { useApiQuery, type Page } from '@/lib/queries';
import { queryClient } from '@/lib/queryCache';

function findListedSite(siteId: string): SiteOverview | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<SiteOverview>>>({ queryKey: ['sites', 'list'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((site) => site.id === siteId);
}

/** Starts from the site's row in a cached list, so that it draws at once and also offline. */
export function useSite(siteId: string): UseQueryResult<SiteOverview> {
  return useApiQuery(['sites', 'detail', siteId], () => getSite({ path: { site_id: siteId } }), {
    initialData: () => findListedSite(siteId),
    initialDataUpdatedAt: 0,
  });
}
