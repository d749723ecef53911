/** The cache of server reads, persisted per account. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { ApiError } from './errors';

/** The first element of every query key. A write or a live update invalidates whole topics. */
export type Topic =
  | 'assistant'
  | 'bookings'
  | 'business'
  | 'content'
  | 'deletions'
  | 'home'
  | 'notifications'
  | 'providers'
  | 'reminders'
  | 'services'
  | 'sites'
  | 'tickets';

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

const signedInUserIds = new Set<string>();

function getStorageKey(userId: string): string {
  return `query-cache:${userId}`;
}

export function createPersistOptions(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  signedInUserIds.add(userId);
  const persister = createAsyncStoragePersister({
    key: getStorageKey(userId),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // The persister throttles writes, so one can arrive after the sign-out.
      setItem: async (key, value) => {
        if (signedInUserIds.has(userId)) await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    maxAge: Infinity,
    // The default drops a query whose last refetch failed, although it still has data.
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

export async function clearQueryCache(userId: string): Promise<void> {
  signedInUserIds.delete(userId);
  queryClient.clear();
  await AsyncStorage.removeItem(getStorageKey(userId));
}

export function invalidateTopics(topics: readonly Topic[]): void {
  for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
}

/** Everything that a change of a booking can affect. */
export const BOOKING_TOPICS = ['bookings', 'home', 'providers', 'reminders', 'sites'] as const;
