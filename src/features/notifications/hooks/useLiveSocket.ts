import { useEffect, useState } from 'react';

import { renewSession } from '@/features/auth/account';
import { getAdapters } from '@/lib/adapters';
import { probeServer, useIsOnline } from '@/lib/connectivity';
import { ignoreFailure } from '@/lib/errors';
import { connectLiveSocket } from '@/lib/liveSocket';
import { invalidateTopics } from '@/lib/queryCache';
import { getSession } from '@/lib/session';
import { useIsForeground } from '@/shared/hooks/useIsForeground';

import { syncPushes } from '../pushSync';

/**
 * Refetches what the server reports as changed. Returns true once the first attempt has ended.
 * The next reconnection or change repeats a failed call.
 */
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
