import type { FeatureRoutes } from '@/navigation/routes';

import { HomeScreen } from './screens/HomeScreen';

export const homeRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Home',
      component: HomeScreen,
      roles: ['customer'],
      path: 'home',
      icon: 'home-outline',
      selectedIcon: 'home',
    },
  ],
};
