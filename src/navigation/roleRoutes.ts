import type { Role } from '@/api/generated';
import { assistantRoutes } from '@/features/assistant/routes';
import { billingRoutes } from '@/features/billing/routes';
import { bookingFlowRoutes } from '@/features/booking-flow/routes';
import { bookingsRoutes } from '@/features/bookings/routes';
import { homeRoutes } from '@/features/home/routes';
import { jobsRoutes } from '@/features/jobs/routes';
import { learnRoutes } from '@/features/learn/routes';
import { manageRoutes } from '@/features/manage/routes';
import { notificationsRoutes } from '@/features/notifications/routes';
import { privacyRoutes } from '@/features/privacy/routes';
import { profileRoutes } from '@/features/profile/routes';
import { providersRoutes } from '@/features/providers/routes';
import { queueRoutes } from '@/features/queue/routes';
import { sitesRoutes } from '@/features/sites/routes';
import { supportRoutes } from '@/features/support/routes';

import type { FeatureRoutes } from './routes';

// Tabs appear in this order.
const FEATURES = [
  homeRoutes,
  bookingsRoutes,
  jobsRoutes,
  queueRoutes,
  providersRoutes,
  learnRoutes,
  supportRoutes,
  manageRoutes,
  profileRoutes,
  sitesRoutes,
  bookingFlowRoutes,
  notificationsRoutes,
  assistantRoutes,
  billingRoutes,
  privacyRoutes,
];

export function getRoleRoutes(role: Role): Required<FeatureRoutes> {
  return {
    tabs: FEATURES.flatMap(({ tabs = [] }) => tabs).filter(({ roles }) => roles.includes(role)),
    screens: FEATURES.flatMap(({ screens = [] }) => screens).filter(({ roles }) =>
      roles.includes(role),
    ),
  };
}
