import type { FeatureRoutes } from '@/navigation/routes';

import { BusinessDetailsScreen } from './screens/BusinessDetailsScreen';
import { CatalogueScreen } from './screens/CatalogueScreen';
import { CoverageGapsScreen } from './screens/CoverageGapsScreen';
import { DeletionRequestsScreen } from './screens/DeletionRequestsScreen';
import { ManageScreen } from './screens/ManageScreen';
import { ServiceEditorScreen } from './screens/ServiceEditorScreen';
import { SlotHoursScreen } from './screens/SlotHoursScreen';

const roles = ['admin'] as const;

export const manageRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Manage',
      component: ManageScreen,
      roles,
      path: 'manage',
      icon: 'grid-outline',
      selectedIcon: 'grid',
    },
  ],
  screens: [
    { name: 'Catalogue', component: CatalogueScreen, roles, path: 'manage/services' },
    { name: 'ServiceEditor', component: ServiceEditorScreen, roles, path: 'manage/services/edit' },
    { name: 'BusinessDetails', component: BusinessDetailsScreen, roles, path: 'manage/business' },
    { name: 'SlotHours', component: SlotHoursScreen, roles, path: 'manage/slot-hours' },
    { name: 'CoverageGaps', component: CoverageGapsScreen, roles, path: 'manage/coverage' },
    {
      name: 'DeletionRequests',
      component: DeletionRequestsScreen,
      roles,
      path: 'manage/deletions',
    },
  ],
};
