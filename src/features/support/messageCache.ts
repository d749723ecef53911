import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/lib/queries';
import { queryClient, type TopicKey } from '@/lib/queryCache';

/** Adds `messages`, newest first, to a cached thread, so that they show before its refetch. */
export function cacheNewMessages(queryKey: TopicKey, messages: { id: string }[]): void {
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>(queryKey, (thread) => {
    const [newestPage, ...olderPages] = thread?.pages ?? [];
    if (!thread || !newestPage) return thread;
    // A live update can deliver a message before the response to its own request.
    const cachedIds = new Set(newestPage.items.map(({ id }) => id));
    const items = [...messages.filter(({ id }) => !cachedIds.has(id)), ...newestPage.items];
    return { ...thread, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}
