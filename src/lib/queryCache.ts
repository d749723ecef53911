/** The cache of server reads, persisted per account. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Image } from 'expo-image';

import { isStorableQuery, limitStoredQueries } from './cacheLimits';
import { ApiError } from './errors';

/** The first element of every query key. A write or a live update invalidates whole topics. */
export const ALL_TOPICS = [
  'assistant',
  'bookings',
  'business',
  'content',
  'deletions',
  'home',
  'notifications',
  'providers',
  'reminders',
  'services',
  'sites',
  'tickets',
] as const;

export type Topic = (typeof ALL_TOPICS)[number];

export type TopicKey = readonly [Topic, ...unknown[]];

const STALE_TIME_MS = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      // A retry pauses while offline, so an unreachable server resumes the query on reconnect.
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof ApiError && error.isUnreachable,
    },
    // In the default mode, a write made offline would be sent later without being asked for.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

let cacheOwnerId: string | undefined;
let isSignedOut = false;

function getStorageKey(userId: string): string {
  return `query-cache:${userId}`;
}

function hasObservers(queryHash: string): boolean {
  return Boolean(queryClient.getQueryCache().get(queryHash)?.getObserversCount());
}

function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const queries = limitStoredQueries(clientState.queries, hasObservers);
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  // A write that finished after the sign-out can have cached its result.
  if (isSignedOut) queryClient.clear();
  cacheOwnerId = userId;
  isSignedOut = false;
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister throttles writes, so one can arrive after the sign-out.
      setItem: async (key, value) => {
        if (!isSignedOut && cacheOwnerId === userId) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    maxAge: Infinity,
    // Another version of the app can expect other fields in the same queries.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: isStorableQuery },
  };
}

/** Also removes the cached photos, which are not stored per account. */
export async function clearQueryCache(userId: string): Promise<void> {
  isSignedOut = true;
  queryClient.clear();
  await Promise.all([
    AsyncStorage.removeItem(getStorageKey(userId)),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export function invalidateTopics(topics: readonly Topic[]): void {
  for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
}

/** Pull to refresh for a screen that shows several queries. */
export function refetchActiveQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active' });
}

/** Everything that a change of a booking can affect. */
export const BOOKING_TOPICS = ['bookings', 'home', 'providers', 'reminders', 'sites'] as const;
