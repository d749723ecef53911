import type { FeatureRoutes } from '@/navigation/routes';

export const queueRoutes: FeatureRoutes = {};
