import { createContext, useContext } from 'react';

import type { Session } from './session';

/** Unlike the store, the context keeps its value while signed-in screens unmount. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside a SessionContext provider');
  return session;
}
