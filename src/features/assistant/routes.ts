import type { FeatureRoutes } from '@/navigation/routes';

export const assistantRoutes: FeatureRoutes = {};
