import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';
import type { FeatureRoutes, StackParams } from './routes';

let pendingUrl: Promise<string | null> | undefined;

/**
 * Keeps the launch link, or one that arrives while signed out, until a role's screens exist.
 * Returns a function that stops monitoring.
 */
export function monitorPendingLinks(): () => void {
  pendingUrl = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (!navigationRef.isReady()) pendingUrl = Promise.resolve(url);
  });
  return () => subscription.remove();
}

// React Navigation's default drops a launch link after 150 ms, and reopens it at every sign-in.
async function takePendingUrl(): Promise<string | null | undefined> {
  const url = pendingUrl;
  pendingUrl = undefined;
  return url;
}

function mapNamesToPaths(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(routes: Required<FeatureRoutes>): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/'), 'chamak://'],
    getInitialURL: takePendingUrl,
    config: {
      // Puts the tabs under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: mapNamesToPaths(routes.tabs) },
        ...mapNamesToPaths(routes.screens),
      },
    },
  };
}
