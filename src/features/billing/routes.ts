import type { FeatureRoutes } from '@/navigation/routes';

export const billingRoutes: FeatureRoutes = {};
