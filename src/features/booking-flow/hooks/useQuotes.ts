import type { UseQueryResult } from '@tanstack/react-query';

import {
  listBatchQuotes,
  listSiteQuotes,
  type BatchQuote,
  type SiteOverview,
} from '@/api/generated';
import { useApiQuery } from '@/lib/queries';

async function fetchQuotes(siteIds: string[]): Promise<BatchQuote[]> {
  const [siteId] = siteIds;
  if (siteId && siteIds.length === 1) {
    const { items } = (await listSiteQuotes({ path: { site_id: siteId } })).data;
    return items.map((quote) => ({ ...quote, siteTotals: { [siteId]: quote.total } }));
  }
  return (await listBatchQuotes({ body: { siteIds } })).data.items;
}

/** The quote of every active service. A price is never kept after the flow closes. */
export function useQuotes(sites: SiteOverview[], enabled: boolean): UseQueryResult<BatchQuote[]> {
  const siteIds = sites.map(({ id }) => id);
  return useApiQuery(
    ['services', 'quotes', siteIds],
    async () => ({ data: await fetchQuotes(siteIds) }),
    { enabled: enabled && siteIds.length > 0, gcTime: 0 },
  );
}
