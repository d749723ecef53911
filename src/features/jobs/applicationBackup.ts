/** A copy of the application form, stored only while its photo picker is open. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApplicationInput } from './applicationSchema';

function getStorageKey(userId: string): string {
  return `application-backup:${userId}`;
}

export function saveBackup(userId: string, input: ApplicationInput): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(input));
}

export async function findBackup(userId: string): Promise<ApplicationInput | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json ? (JSON.parse(json) as ApplicationInput) : null;
}

export function deleteBackup(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
