import { deviceBackgroundTask } from './deviceBackgroundTask';
import { createGoogleIdentity } from './googleIdentity';
import { hardwareAdapters } from './hardwareAdapters';
import { createNotifeeAdapters } from './notifeePush';
import type { Adapters } from './types';

// Expo inlines a variable only where it is written out as `process.env.NAME`.
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built; see .env.example`);
  return value;
}

export function createDeviceAdapters(): Adapters {
  const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  const webClientId = requireSetting(
    'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
    process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  );
  return {
    ...hardwareAdapters,
    ...createNotifeeAdapters(),
    backgroundTask: deviceBackgroundTask,
    apiUrl: apiUrl.replace(/\/$/, ''),
    identity: createGoogleIdentity(webClientId, process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  };
}
