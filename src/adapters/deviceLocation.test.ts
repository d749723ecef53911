import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

it('returns the point of a GPS fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 12.97, longitude: 77.59 },
  });

  expect(await deviceLocation.getCurrentPoint()).toEqual({
    status: 'found',
    point: { lat: 12.97, lng: 77.59 },
  });
});

it('returns denied when the permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getCurrentPoint()).toEqual({ status: 'denied' });
});

it('returns unavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getCurrentPoint()).toEqual({ status: 'unavailable' });
});

it('returns unavailable when no fix arrives in 15 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = deviceLocation.getCurrentPoint();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
