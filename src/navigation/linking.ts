import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { FeatureRoutes, StackParams } from './routes';

function mapNamesToPaths(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(routes: Required<FeatureRoutes>): LinkingOptions<StackParams> {
  return {
    prefixes: [Linking.createURL('/'), 'chamak://'],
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
