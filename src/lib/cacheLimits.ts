/** Selects the part of the query cache that is stored on the phone. */
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';

import { ApiError } from './errors';

type StoredQuery = DehydratedState['queries'][number];

// Android's AsyncStorage cannot read a value above 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 600_000;
const MAX_STORED_PAGES = 3;

function isSearchFilter(keyPart: unknown): boolean {
  return typeof keyPart === 'object' && Boolean((keyPart as { search?: string } | null)?.search);
}

/** Unlike the default rule, this keeps the data of a query whose last refetch failed. */
export function isStorableQuery({ queryKey, state }: Query): boolean {
  const isRemoved = state.error instanceof ApiError && state.error.status === 404;
  return state.data !== undefined && !isRemoved && !queryKey.some(isSearchFilter);
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGES),
  };
}

// An error does not survive JSON, and is out of date by the next launch.
function trimQuery({ state, ...query }: StoredQuery): StoredQuery {
  const withoutError = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...state, ...withoutError, data: limitPages(state.data) } };
}

/** Keeps what fits: first the queries in use, then the most recently fetched. */
export function limitStoredQueries(
  queries: StoredQuery[],
  isInUse: (queryHash: string) => boolean,
): StoredQuery[] {
  const rankedQueries = queries
    .map(trimQuery)
    .sort(
      (first, second) =>
        Number(isInUse(second.queryHash)) - Number(isInUse(first.queryHash)) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  let freeCharacters = MAX_STORED_CHARACTERS;
  return rankedQueries.filter((query) => {
    const { length } = JSON.stringify(query);
    if (length > freeCharacters) return false;
    freeCharacters -= length;
    return true;
  });
}
