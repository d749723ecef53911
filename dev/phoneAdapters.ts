import Constants from 'expo-constants';

import { hardwareAdapters } from '@/adapters/hardwareAdapters';

import { buildApiUrl } from './apiUrl';

// The API runs on the computer that serves the bundle.
const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const platformAdapters = { ...hardwareAdapters, apiUrl: buildApiUrl(metroHostname) };
