import type { FeatureRoutes } from '@/navigation/routes';

export const homeRoutes: FeatureRoutes = {};
