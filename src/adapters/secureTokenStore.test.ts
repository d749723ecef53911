import * as SecureStore from 'expo-secure-store';

import { secureTokenStore } from './secureTokenStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

beforeEach(() => mockKeychain.clear());

it('reads the token that was written', async () => {
  await secureTokenStore.writeToken('token');

  expect(await secureTokenStore.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await secureTokenStore.writeToken('token');

  await secureTokenStore.deleteToken();

  expect(await secureTokenStore.readToken()).toBeNull();
});

it('stores the token for this device only, readable while it is locked', async () => {
  await secureTokenStore.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
