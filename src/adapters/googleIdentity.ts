import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { IdentityProvider } from './types';

export function createGoogleIdentity(webClientId: string, iosClientId?: string): IdentityProvider {
  GoogleSignin.configure({ webClientId, iosClientId });
  return {
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      // Without this, Android signs in to the previous account and shows no account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      if (response.type !== 'success') return null;
      if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
      return response.data.idToken;
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}
