import { ReportFormScreen } from '@/features/report-draft/screens/ReportFormScreen';
import type { FeatureRoutes } from '@/navigation/routes';

import { JobDetailScreen } from './screens/JobDetailScreen';
import { JobsScreen } from './screens/JobsScreen';
import { ProviderApplicationScreen } from './screens/ProviderApplicationScreen';

const roles = ['provider'] as const;

export const jobsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Jobs',
      component: JobsScreen,
      roles,
      path: 'jobs',
      icon: 'briefcase-outline',
      selectedIcon: 'briefcase',
    },
  ],
  screens: [
    {
      name: 'ProviderApplication',
      component: ProviderApplicationScreen,
      roles,
      path: 'application',
    },
    { name: 'JobDetail', component: JobDetailScreen, roles, path: 'jobs/:bookingId' },
    { name: 'ReportForm', component: ReportFormScreen, roles, path: 'jobs/:bookingId/report' },
  ],
};
