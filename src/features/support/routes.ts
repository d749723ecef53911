import type { FeatureRoutes } from '@/navigation/routes';

export const supportRoutes: FeatureRoutes = {};
