import { Role } from '@/api/generated';
import type { FeatureRoutes } from '@/navigation/routes';

import { InboxScreen } from './screens/InboxScreen';
import { NewTicketScreen } from './screens/NewTicketScreen';
import { SupportScreen } from './screens/SupportScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketsScreen } from './screens/TicketsScreen';

const REQUESTER_ROLES = ['customer', 'provider'] as const;

export const supportRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Support',
      component: SupportScreen,
      roles: ['customer'],
      path: 'support',
      icon: 'chatbubbles-outline',
      selectedIcon: 'chatbubbles',
    },
    {
      name: 'Inbox',
      component: InboxScreen,
      roles: ['admin'],
      path: 'inbox',
      icon: 'chatbubbles-outline',
      selectedIcon: 'chatbubbles',
    },
  ],
  screens: [
    { name: 'Tickets', component: TicketsScreen, roles: REQUESTER_ROLES, path: 'tickets' },
    { name: 'NewTicket', component: NewTicketScreen, roles: REQUESTER_ROLES, path: 'tickets/new' },
    {
      name: 'TicketDetail',
      component: TicketDetailScreen,
      roles: Object.values(Role),
      path: 'tickets/:ticketId',
    },
  ],
};
