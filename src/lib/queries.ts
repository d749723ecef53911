/** Connects the generated client to TanStack Query. Feature hooks are built from these. */
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { invalidateTopics, type Topic, type TopicKey } from './queryCache';

type ApiCall<Data> = Promise<{ data: Data }>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function useApiQuery<Data>(
  queryKey: TopicKey,
  request: () => ApiCall<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: async () => (await request()).data, ...options });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The result's `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: TopicKey,
  requestPage: (cursor: string | undefined) => ApiCall<Page<Item>>,
  options?: { enabled?: boolean },
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) => (await requestPage(pageParam ?? undefined)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

interface MutationOptions<Data, Variables> {
  /** Also refetched after a refusal, which often means that the cached data is out of date. */
  invalidates: readonly Topic[];
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

export function useApiMutation<Data, Variables = void>(
  request: (variables: Variables) => ApiCall<Data>,
  { invalidates, onSuccess }: MutationOptions<Data, Variables>,
): UseMutationResult<Data, Error, Variables> {
  return useMutation({
    mutationFn: async (variables: Variables) => (await request(variables)).data,
    onSuccess,
    onSettled: () => invalidateTopics(invalidates),
  });
}
