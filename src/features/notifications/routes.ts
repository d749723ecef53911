import type { FeatureRoutes } from '@/navigation/routes';

export const notificationsRoutes: FeatureRoutes = {};
