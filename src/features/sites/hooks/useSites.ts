import { listSites, type ListSitesData, type SiteOverview } from '@/api/generated';
import { usePagedQuery, type PagedQuery } from '@/lib/queries';

type SiteQuery = Omit<NonNullable<ListSitesData['query']>, 'cursor'>;

export function useSites(query: SiteQuery = {}): PagedQuery<SiteOverview> {
  const normalizedQuery = { ...query, search: query.search?.trim() || undefined };
  return usePagedQuery(['sites', 'list', normalizedQuery], (cursor) =>
    listSites({ query: { ...normalizedQuery, cursor } }),
  );
}
