import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/lib/adapters';
import { useIsOnline } from '@/lib/connectivity';
import { ignoreFailure } from '@/lib/errors';
import { useSession } from '@/lib/SessionContext';
import { useIsForeground } from '@/shared/hooks/useIsForeground';

import { openSubject } from '../openSubject';
import { refreshPermission, useNotificationPermission } from '../permission';
import { syncPushes } from '../pushSync';

/**
 * Keeps the system notifications current, and opens the subject of one that is tapped.
 * The next launch or reconnection repeats a failed call.
 */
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
