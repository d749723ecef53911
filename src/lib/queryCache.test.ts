import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { ApiError } from './errors';
import { clearQueryCache, createPersistOptions, queryClient } from './queryCache';

let persistOptions;

beforeEach(() => {
  persistOptions = createPersistOptions('user-1');
});

async function saveCache() {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  return AsyncStorage.getItem('query-cache:user-1');
}

async function listStoredQueries() {
  return JSON.parse(await saveCache()).clientState.queries;
}

async function failRefetch(queryKey, status) {
  const error = Object.assign(Object.create(ApiError.prototype), { status });
  const queryFn = () => Promise.reject(error);
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });
}

it('stores no search results', async () => {
  queryClient.setQueryData(['sites', 'list', { search: 'roof' }], []);

  expect(await listStoredQueries()).toEqual([]);
});

it('stores the first three pages of a list', async () => {
  const list = { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] };
  queryClient.setQueryData(['bookings', 'list'], list);

  const [query] = await listStoredQueries();

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

it('stays below 2 MB with 9 MB of Hindi text cached', async () => {
  for (let index = 0; index < 300; index++) {
    queryClient.setQueryData(['content', index], 'क'.repeat(10_000));
  }

  expect(Buffer.byteLength(await saveCache())).toBeLessThan(2_000_000);
});

it('drops the oldest query when the cache is too large', async () => {
  queryClient.setQueryData(['content', 'old'], 'a'.repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(['content', 'new'], 'a'.repeat(400_000), { updatedAt: 2 });

  const queries = await listStoredQueries();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['content', 'new']]);
});

it('keeps the data of a query whose refetch failed', async () => {
  queryClient.setQueryData(['home'], 'cached');
  await failRefetch(['home'], 500);

  const [query] = await listStoredQueries();

  expect(query.state).toMatchObject({ data: 'cached', error: null });
});

it('drops the data of a query that now returns 404', async () => {
  queryClient.setQueryData(['bookings', 'detail'], 'cached');

  await failRefetch(['bookings', 'detail'], 404);

  expect(await listStoredQueries()).toEqual([]);
});

it('ignores a save that arrives after the sign-out', async () => {
  await clearQueryCache('user-1');

  expect(await saveCache()).toBeNull();
});

it('hides from the next account what a late write cached', async () => {
  await clearQueryCache('user-1');
  queryClient.setQueryData(['bookings', 'detail'], 'late result');

  createPersistOptions('user-2');

  expect(queryClient.getQueryData(['bookings', 'detail'])).toBeUndefined();
});
