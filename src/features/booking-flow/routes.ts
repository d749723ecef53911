import type { FeatureRoutes } from '@/navigation/routes';

import { BookServiceScreen } from './screens/BookServiceScreen';

export const bookingFlowRoutes: FeatureRoutes = {
  screens: [
    { name: 'BookService', component: BookServiceScreen, roles: ['customer'], path: 'book' },
  ],
};
