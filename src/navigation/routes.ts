import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role, ServiceKind } from '@/api/generated';
import type { IconName } from '@/shared/components';

export type TabParams = {
  Home: undefined;
  Bookings: undefined;
  Jobs: undefined;
  Queue: undefined;
  Providers: undefined;
  Learn: undefined;
  Support: undefined;
  Inbox: undefined;
  Manage: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Sites: { filter?: 'overdue' | 'booked' | 'issues' } | undefined;
  SiteDetail: { siteId: string };
  SiteEditor: { siteId?: string } | undefined;
  SiteImport: undefined;

  BookService:
    | { siteId?: string; serviceId?: string; serviceKind?: ServiceKind; allDue?: boolean }
    | undefined;

  BookingDetail: { bookingId: string; justConfirmed?: boolean };
  Reschedule: { bookingId: string };

  ProviderApplication: undefined;
  JobDetail: { bookingId: string };
  ReportForm: { bookingId: string };

  AdminBooking: { bookingId: string };
  ProviderDetail: { userId: string };

  Notifications: undefined;
  ReminderSettings: undefined;

  Article: { contentId: string };
  Reels: { contentId: string };
  ContentList: undefined;
  ContentEditor: { contentId?: string } | undefined;

  Tickets: undefined;
  NewTicket:
    { bookingId?: string; subject?: string; message?: string; chatMessageId?: string } | undefined;
  TicketDetail: { ticketId: string };
  Assistant: undefined;

  Invoice: { bookingId: string };
  UnpaidBookings: undefined;

  Catalogue: undefined;
  ServiceEditor: { serviceId?: string; kind?: ServiceKind };
  BusinessDetails: undefined;
  SlotHours: undefined;
  CoverageGaps: undefined;
  DeletionRequests: undefined;

  EditProfile: undefined;
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

interface RouteDefinition {
  /** The screen exists only in these roles' navigators. */
  roles: readonly Role[];
  /** The deep link, after `chamak://`. */
  path: string;
}

export interface TabDefinition extends RouteDefinition {
  name: keyof TabParams;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
}

export type StackDefinition = {
  [Name in keyof StackParams]: RouteDefinition & {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
  };
}[keyof StackParams];

/** What a feature's routes.ts exports. */
export interface FeatureRoutes {
  tabs?: TabDefinition[];
  screens?: StackDefinition[];
}
