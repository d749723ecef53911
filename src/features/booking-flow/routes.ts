import type { FeatureRoutes } from '@/navigation/routes';

export const bookingFlowRoutes: FeatureRoutes = {};
