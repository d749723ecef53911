import type { FeatureRoutes } from '@/navigation/routes';

export const learnRoutes: FeatureRoutes = {};
