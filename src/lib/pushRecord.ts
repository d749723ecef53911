/** What this phone has already shown or scheduled for the signed-in account. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from './adapters';

const STORAGE_KEY = 'push-record';

export interface PushRecord {
  /** The push ids of the newest inbox entries at the last sync. Null before the first sync. */
  seenIds: string[] | null;
  /** The time in milliseconds of each scheduled reminder, by push id. */
  scheduledTimes: Record<string, number>;
}

export async function readPushRecord(): Promise<PushRecord> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as PushRecord) : { seenIds: null, scheduledTimes: {} };
}

export async function writePushRecord(record: PushRecord): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(record));
}

/** Removes every displayed and scheduled notification, and the record of them. */
export async function clearPushes(): Promise<void> {
  await getAdapters().notifications.cancelAll();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
