import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';

import type { PushSubject } from '@/adapters/types';
import { markNotificationRead, type Role } from '@/api/generated';
import { invalidateTopics } from '@/lib/queryCache';
import { navigationRef } from '@/navigation/navigationRef';
import type { StackParams, TabParams } from '@/navigation/routes';

const BOOKING_SCREENS = {
  customer: 'BookingDetail',
  provider: 'JobDetail',
  admin: 'AdminBooking',
} as const;

function pushScreen<Name extends keyof StackParams>(
  name: Name,
  params?: StackParams[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

function selectTab(screen: keyof TabParams): NavigationAction {
  return CommonActions.navigate('Tabs', { screen }, { pop: true });
}

export function getSubjectAction({ type, subjectId }: PushSubject, role: Role): NavigationAction {
  if (subjectId === null) {
    return type === 'reminder' ? pushScreen('Sites') : selectTab('Queue');
  }
  switch (type) {
    case 'reminder':
      return pushScreen('SiteDetail', { siteId: subjectId });
    case 'ticket_created':
    case 'ticket_reply':
      return pushScreen('TicketDetail', { ticketId: subjectId });
    case 'application_submitted':
      return pushScreen('ProviderDetail', { userId: subjectId });
    case 'application_approved':
    case 'application_rejected':
      return selectTab('Jobs');
    case 'deletion_requested':
      return pushScreen('DeletionRequests');
    default:
      // A provider can no longer read a job that was taken away.
      if (type === 'booking_unassigned' && role === 'provider') return selectTab('Jobs');
      return pushScreen(BOOKING_SCREENS[role], { bookingId: subjectId });
  }
}

/** Offline, the subject still opens and the entry stays unread. */
export function openSubject(subject: PushSubject, role: Role): void {
  navigationRef.dispatch(getSubjectAction(subject, role));
  if (subject.notificationId === undefined) return;
  markNotificationRead({ path: { notification_id: subject.notificationId } }).then(
    () => invalidateTopics(['notifications']),
    () => undefined,
  );
}
