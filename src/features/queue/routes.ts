import type { FeatureRoutes } from '@/navigation/routes';

import { AdminBookingScreen } from './screens/AdminBookingScreen';
import { QueueScreen } from './screens/QueueScreen';

const roles = ['admin'] as const;

export const queueRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Queue',
      component: QueueScreen,
      roles,
      path: 'queue',
      icon: 'file-tray-full-outline',
      selectedIcon: 'file-tray-full',
    },
  ],
  screens: [
    { name: 'AdminBooking', component: AdminBookingScreen, roles, path: 'queue/:bookingId' },
  ],
};
