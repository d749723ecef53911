import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getSite, listSites, type SiteFilter, type SiteOverview } from '@/api/generated';
import { useApiMutation, useApiQuery } from '@/lib/queries';

import { MAX_SITE_COUNT } from '../draft';

const PAGE_SIZE = 100;

interface SiteCriteria {
  search?: string;
  filter?: SiteFilter;
}

interface Preselection {
  siteId?: string;
  allDue?: boolean;
}

/** Reads pages until they end or fill one batch. */
async function fetchMatchingSites(criteria: SiteCriteria): Promise<{ data: SiteOverview[] }> {
  const sites: SiteOverview[] = [];
  let cursor: string | null | undefined;
  do {
    const { data } = await listSites({ query: { ...criteria, cursor, limit: PAGE_SIZE } });
    sites.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor && sites.length < MAX_SITE_COUNT);
  return { data: sites };
}

async function fetchInitialSites({ siteId, allDue }: Preselection): Promise<SiteOverview[]> {
  if (siteId) return [(await getSite({ path: { site_id: siteId } })).data];
  if (allDue) return (await fetchMatchingSites({ filter: 'due' })).data;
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

/** Reads every match on demand, including those that the list has not loaded yet. */
export function useMatchingSites(): UseMutationResult<SiteOverview[], Error, SiteCriteria> {
  return useApiMutation(fetchMatchingSites, { invalidates: [] });
}
