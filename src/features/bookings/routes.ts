import type { FeatureRoutes } from '@/navigation/routes';

export const bookingsRoutes: FeatureRoutes = {};
