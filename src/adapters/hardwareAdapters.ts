import { Platform } from 'react-native';

import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFiles } from './deviceFiles';
import { deviceLocation } from './deviceLocation';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePhotoStore } from './devicePhotoStore';
import { DeviceReelPlayer } from './DeviceReelPlayer';
import { DeviceSiteMap } from './DeviceSiteMap';
import { secureTokenStore } from './secureTokenStore';
import type { Adapters } from './types';

// On Android, MapView crashes without a Google Maps key.
const canShowMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);

/** The adapters that need only the phone itself: no account, server or custom native build. */
export const hardwareAdapters = {
  tokenStore: secureTokenStore,
  location: deviceLocation,
  photoPicker: devicePhotoPicker,
  photoStore: devicePhotoStore,
  files: deviceFiles,
  DatePicker: DeviceDatePicker,
  ReelPlayer: DeviceReelPlayer,
  SiteMap: canShowMap ? DeviceSiteMap : null,
} satisfies Partial<Adapters>;
