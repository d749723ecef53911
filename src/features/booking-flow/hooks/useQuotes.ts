import type { UseQueryResult } from '@tanstack/react-query';

import { listSiteQuotes, type ServiceQuote, type SiteOverview } from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

/** The quote of every active service. A price is never kept after the flow closes. */
export function useQuotes(sites: SiteOverview[], enabled: boolean): UseQueryResult<ServiceQuote[]> {
  const siteId = sites[0]?.id ?? '';
  return useApiQuery(
    ['services', 'quotes', siteId],
    async () => ({ data: (await listSiteQuotes({ path: { site_id: siteId } })).data.items }),
    { enabled, gcTime: 0 },
  );
}
