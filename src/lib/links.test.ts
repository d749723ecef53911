import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { callPhone, openExternalUrl, openInMaps } from './links';
import { useToastStore } from './toast';

const MAPS_PREFIX = Platform.select({ ios: 'maps://?q=', android: 'geo:0,0?q=' });
const ADDRESS = { address: 'Plot #7, M & M Road', pincode: '560001', lat: null, lng: null };

it.each([
  ['9876543210', 'tel:+919876543210'],
  ['080 2345 6789', 'tel:08023456789'],
  ['1800 123 4567', 'tel:18001234567'],
])('dials %s as %s', (phone, expectedUrl) => {
  callPhone(phone);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

it('opens the GPS point in the platform’s maps app', () => {
  openInMaps({ ...ADDRESS, lat: 12.97, lng: 77.59 });

  expect(Linking.openURL).toHaveBeenCalledWith(`${MAPS_PREFIX}12.97%2C77.59`);
});

it('searches for the encoded address when there is no GPS point', () => {
  openInMaps(ADDRESS);

  expect(Linking.openURL).toHaveBeenCalledWith(
    `${MAPS_PREFIX}Plot%20%237%2C%20M%20%26%20M%20Road%20560001`,
  );
});

it('shows a toast when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  openExternalUrl('upi://pay');
  await jest.advanceTimersByTimeAsync(0);

  expect(useToastStore.getState().toast).toEqual({
    message: 'No app on this phone can open that.',
  });
});
