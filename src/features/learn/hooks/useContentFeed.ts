import type { InfiniteData } from '@tanstack/react-query';

import { listContent, type ContentResponse, type ContentType } from '@/api/generated';
import { usePagedQuery, type Page, type PagedQuery } from '@/lib/queries';
import { queryClient } from '@/lib/queryCache';

const FEED_KEY = ['content', 'feed'] as const;

export interface FeedFilter {
  type: ContentType[];
  search?: string;
}

function matchesFilter(item: ContentResponse, { type, search = '' }: FeedFilter): boolean {
  const text = `${item.title} ${item.body ?? ''}`.toLowerCase();
  const words = search.toLowerCase().split(/\s+/);
  return type.includes(item.type) && words.every((word) => text.includes(word));
}

/** Returns undefined when no feed is cached. */
function filterCachedFeeds(filter: FeedFilter): ContentResponse[] | undefined {
  const cachedItems = queryClient
    .getQueriesData<InfiniteData<Page<ContentResponse>>>({ queryKey: FEED_KEY })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items);
  if (cachedItems.length === 0) return undefined;
  return [...new Map(cachedItems.map((item) => [item.id, item])).values()]
    .filter((item) => matchesFilter(item, filter))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

/** Offline, a filter that was never fetched is answered from the feeds that were. */
export function useContentFeed(filter: FeedFilter): PagedQuery<ContentResponse> {
  const { type } = filter;
  const search = filter.search || undefined;
  const query = usePagedQuery([...FEED_KEY, { type, search }], (cursor) =>
    listContent({ query: { type, search, cursor } }),
  );
  if (query.data || !query.isPaused) return query;
  return { ...query, data: filterCachedFeeds(filter) } as PagedQuery<ContentResponse>;
}
