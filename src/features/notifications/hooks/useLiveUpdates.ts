import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { renewSession } from '@/features/auth/account';
import { getAdapters } from '@/lib/adapters';
import { probeServer, useIsOnline } from '@/lib/connectivity';
import { connectLiveSocket } from '@/lib/liveSocket';
import { invalidateTopics } from '@/lib/queryCache';
import { getSession } from '@/lib/session';
import { useSession } from '@/lib/SessionContext';

import { openSubject } from '../openSubject';
import { refreshPermission, useNotificationPermission } from '../permission';
import { syncPushes } from '../pushSync';

// Each of these calls is repeated at the next foreground, reconnection or change.
function ignoreFailure(): void {}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

/** Refetches what the server reports as changed. Returns true once the first attempt has ended. */
export function useLiveSocket(): boolean {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    return connectLiveSocket({
      apiUrl: getAdapters().apiUrl,
      getToken: () => getSession()?.token,
      onChange(topics) {
        setHasSettled(true);
        invalidateTopics(topics);
        if (topics.includes('notifications') || topics.includes('reminders')) {
          syncPushes().catch(ignoreFailure);
        }
      },
      // An HTTP call decides whether the session has ended or the server is unreachable.
      onDisconnect(isUnauthorized) {
        setHasSettled(true);
        if (isUnauthorized) renewSession().catch(ignoreFailure);
        else probeServer();
      },
    });
  }, [isOnline, isForeground]);

  return hasSettled;
}

/** Keeps the system notifications current, and opens the subject of one that is tapped. */
export function usePushes(): void {
  const { user, role } = useSession();
  const { language } = useTranslation().i18n;
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSync = isOnline && permission === 'granted';

  useEffect(() => getAdapters().push.onReceive((subject) => openSubject(subject, role)), [role]);

  useEffect(() => {
    if (isForeground) void refreshPermission();
  }, [isForeground]);

  useEffect(() => {
    if (!canSync) return;
    getAdapters().push.register(user.id).catch(ignoreFailure);
    getAdapters().backgroundTask.registerTask().catch(ignoreFailure);
  }, [canSync, user.id]);

  useEffect(() => {
    if (canSync && isForeground) syncPushes().catch(ignoreFailure);
  }, [canSync, isForeground, language, user.remindersEnabled]);
}
