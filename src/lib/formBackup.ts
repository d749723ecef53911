/** A copy of a form's values, stored only while its photo picker is open. Sign-out deletes it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

function getStorageKey(userId: string): string {
  return `form-backup:${userId}`;
}

export function saveFormBackup(userId: string, values: object): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(values));
}

export async function findFormBackup<Values>(userId: string): Promise<Values | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json ? (JSON.parse(json) as Values) : null;
}

export function deleteFormBackup(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
