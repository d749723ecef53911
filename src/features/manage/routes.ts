import type { FeatureRoutes } from '@/navigation/routes';

export const manageRoutes: FeatureRoutes = {};
