import * as Location from 'expo-location';

import type { LocationProvider, LocationResult } from './types';

// Indoors, a GPS fix may never arrive.
const FIX_TIMEOUT_MS = 15_000;

function requestPoint(): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(({ coords }) =>
        resolve({ status: 'found', point: { lat: coords.latitude, lng: coords.longitude } }),
      )
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationProvider = {
  async getCurrentPoint() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? requestPoint() : { status: 'denied' };
  },
};
