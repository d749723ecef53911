import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useIsOnline } from '@/lib/connectivity';
import { ignoreFailure } from '@/lib/errors';
import { getLanguage } from '@/lib/i18n';
import { useSession } from '@/lib/SessionContext';

import { renewSession, updateAccount } from '../account';

const RENEWAL_MARGIN_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Keeps the token fresh, and tells the server which language to use for email and pushes.
 * A failure is retried at the next launch or reconnect, and the HTTP client handles a 401.
 */
export function useSessionSync(): void {
  // Subscribes to language changes, so that `getLanguage` is read again.
  useTranslation();
  const { user, expiresAtMs } = useSession();
  const isOnline = useIsOnline();
  const language = getLanguage();

  useEffect(() => {
    if (isOnline) renewSession().catch(ignoreFailure);
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      const expiresSoon = expiresAtMs - Date.now() < RENEWAL_MARGIN_MS;
      if (state === 'active' && expiresSoon) renewSession().catch(ignoreFailure);
    });
    return () => subscription.remove();
  }, [expiresAtMs]);

  useEffect(() => {
    if (isOnline && user.language !== language) updateAccount({ language }).catch(ignoreFailure);
  }, [isOnline, user.language, language]);
}
