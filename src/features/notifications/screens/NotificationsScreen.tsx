import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '@/api/generated';
import { useIsOnline } from '@/lib/connectivity';
import { formatRelativeDate, toBusinessDate } from '@/lib/dates';
import { useSession } from '@/lib/SessionContext';
import {
  BackHeader,
  EmptyState,
  ErrorNotice,
  IconButton,
  ListScreen,
  Overline,
  PagedList,
} from '@/shared/components';

import { NotificationCard } from '../components/NotificationCard';
import { PermissionStatus } from '../components/PermissionPrompt';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../hooks/useInbox';

function renderEntry(entry: NotificationResponse, previous?: NotificationResponse): ReactNode {
  const date = toBusinessDate(entry.createdAt);
  const startsDay = !previous || toBusinessDate(previous.createdAt) !== date;
  return (
    <>
      {startsDay && <Overline label={formatRelativeDate(date)} />}
      <NotificationCard entry={entry} />
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession();
  const isOnline = useIsOnline();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const newestEntry = query.data?.[0];

  const action = newestEntry && unreadCount > 0 && (
    <IconButton
      variant="square"
      icon="checkmark-done"
      label={t('notifications.markAllRead')}
      disabled={!isOnline || markAllRead.isPending}
      onPress={() => markAllRead.mutate(newestEntry.id)}
    />
  );
  return (
    <ListScreen header={<BackHeader title={t('notifications.title')} action={action} />}>
      <PagedList
        query={query}
        getKey={(entry) => String(entry.id)}
        renderItem={renderEntry}
        header={
          <>
            <ErrorNotice error={markAllRead.error} />
            <PermissionStatus />
          </>
        }
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
          />
        }
      />
    </ListScreen>
  );
}
