import type { FeatureRoutes } from '@/navigation/routes';

export const jobsRoutes: FeatureRoutes = {};
