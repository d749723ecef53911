import { Role } from '@/api/generated';
import type { FeatureRoutes } from '@/navigation/routes';

import { NotificationsScreen } from './screens/NotificationsScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export const notificationsRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'Notifications',
      component: NotificationsScreen,
      roles: Object.values(Role),
      path: 'notifications',
    },
    {
      name: 'ReminderSettings',
      component: ReminderSettingsScreen,
      roles: ['customer'],
      path: 'profile/reminders',
    },
  ],
};
