import type { FeatureRoutes } from '@/navigation/routes';

import { InvoiceScreen } from './screens/InvoiceScreen';
import { UnpaidBookingsScreen } from './screens/UnpaidBookingsScreen';

export const billingRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'Invoice',
      component: InvoiceScreen,
      roles: ['customer', 'admin'],
      path: 'bookings/:bookingId/invoice',
    },
    {
      name: 'UnpaidBookings',
      component: UnpaidBookingsScreen,
      roles: ['admin'],
      path: 'manage/unpaid',
    },
  ],
};
