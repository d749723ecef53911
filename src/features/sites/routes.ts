import type { FeatureRoutes } from '@/navigation/routes';

export const sitesRoutes: FeatureRoutes = {};
