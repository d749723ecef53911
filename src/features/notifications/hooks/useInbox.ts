import type { UseMutationResult } from '@tanstack/react-query';

import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  type NotificationResponse,
} from '@/api/generated';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/lib/queries';

import { useNotificationPermission } from '../permission';

/** With the permission denied, reminders show only on Home. */
function useInboxFilter(): { filter: { includeReminders: boolean }; enabled: boolean } {
  const permission = useNotificationPermission();
  return {
    filter: { includeReminders: permission !== 'denied' },
    enabled: permission !== undefined,
  };
}

export function useNotifications(): PagedQuery<NotificationResponse> {
  const { filter, enabled } = useInboxFilter();
  return usePagedQuery(
    ['notifications', 'list', filter],
    (cursor) => listNotifications({ query: { ...filter, cursor } }),
    { enabled },
  );
}

export function useUnreadCount(): number {
  const { filter, enabled } = useInboxFilter();
  const query = useApiQuery(
    ['notifications', 'unreadCount', filter],
    () => countUnreadNotifications({ query: filter }),
    { enabled },
  );
  return query.data?.count ?? 0;
}

/** Marks the entries up to the given id. */
export function useMarkAllRead(): UseMutationResult<void, Error, number> {
  return useApiMutation((lastId: number) => markAllNotificationsRead({ body: { lastId } }), {
    invalidates: ['notifications'],
  });
}
