import type { FeatureRoutes } from '@/navigation/routes';

export const providersRoutes: FeatureRoutes = {};
