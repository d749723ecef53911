import { Role } from '@/api/generated';
import type { FeatureRoutes } from '@/navigation/routes';

import { EditProfileScreen } from './screens/EditProfileScreen';
import { ProfileScreen } from './screens/ProfileScreen';

const roles = Object.values(Role);

export const profileRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Profile',
      component: ProfileScreen,
      roles,
      path: 'profile',
      icon: 'person-outline',
      selectedIcon: 'person',
    },
  ],
  screens: [{ name: 'EditProfile', component: EditProfileScreen, roles, path: 'profile/edit' }],
};
