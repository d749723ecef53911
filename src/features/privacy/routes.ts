import { Role } from '@/api/generated';
import type { FeatureRoutes } from '@/navigation/routes';

import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyNoticeScreen } from './screens/PrivacyNoticeScreen';

const roles = Object.values(Role);

export const privacyRoutes: FeatureRoutes = {
  screens: [
    { name: 'PrivacyNotice', component: PrivacyNoticeScreen, roles, path: 'privacy' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, roles, path: 'profile/delete' },
  ],
};
