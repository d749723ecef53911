import type { FeatureRoutes } from '@/navigation/routes';

import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingsScreen } from './screens/BookingsScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export const bookingsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Bookings',
      component: BookingsScreen,
      roles: ['customer'],
      path: 'bookings',
      icon: 'calendar-outline',
      selectedIcon: 'calendar',
    },
  ],
  screens: [
    {
      name: 'BookingDetail',
      component: BookingDetailScreen,
      roles: ['customer'],
      path: 'bookings/:bookingId',
    },
    {
      name: 'Reschedule',
      component: RescheduleScreen,
      roles: ['customer', 'admin'],
      path: 'bookings/:bookingId/reschedule',
    },
  ],
};
