import type { FeatureRoutes } from '@/navigation/routes';

import { ProviderDetailScreen } from './screens/ProviderDetailScreen';
import { ProvidersScreen } from './screens/ProvidersScreen';

const roles = ['admin'] as const;

export const providersRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Providers',
      component: ProvidersScreen,
      roles,
      path: 'providers',
      icon: 'people-outline',
      selectedIcon: 'people',
    },
  ],
  screens: [
    { name: 'ProviderDetail', component: ProviderDetailScreen, roles, path: 'providers/:userId' },
  ],
};
