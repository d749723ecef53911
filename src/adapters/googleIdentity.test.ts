import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleIdentity } from './googleIdentity';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const SUCCESS = { type: 'success', data: { idToken: 'id-token' } };

it('configures Google with both client ids', () => {
  createGoogleIdentity('web-id', 'ios-id');

  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
  });
});

it('returns the ID token of the chosen account', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce(SUCCESS);

  expect(await createGoogleIdentity('web-id').requestIdToken()).toBe('id-token');
});

it('returns null when the user closes the account chooser', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

  expect(await createGoogleIdentity('web-id').requestIdToken()).toBeNull();
});

it('signs out of the previous account before it opens the chooser', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce(SUCCESS);

  await createGoogleIdentity('web-id').requestIdToken();

  expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(
    GoogleSignin.signIn.mock.invocationCallOrder[0],
  );
});

it('rejects a success without an ID token, so that it is not taken for a cancellation', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

  await expect(createGoogleIdentity('web-id').requestIdToken()).rejects.toThrow('idToken');
});

it('rejects when Play services are missing', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

  await expect(createGoogleIdentity('web-id').requestIdToken()).rejects.toThrow('PLAY_SERVICES');
});
