import type { FeatureRoutes } from '@/navigation/routes';

import { SiteDetailScreen } from './screens/SiteDetailScreen';
import { SiteEditorScreen } from './screens/SiteEditorScreen';
import { SiteImportScreen } from './screens/SiteImportScreen';
import { SitesScreen } from './screens/SitesScreen';

const roles = ['customer'] as const;

export const sitesRoutes: FeatureRoutes = {
  screens: [
    { name: 'Sites', component: SitesScreen, roles, path: 'sites' },
    { name: 'SiteDetail', component: SiteDetailScreen, roles, path: 'sites/:siteId' },
    { name: 'SiteEditor', component: SiteEditorScreen, roles, path: 'sites/edit' },
    { name: 'SiteImport', component: SiteImportScreen, roles, path: 'sites/import' },
  ],
};
