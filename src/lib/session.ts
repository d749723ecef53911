/** The token lives in the encrypted store, and the profile in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import type { Role, SessionResponse, UserResponse } from '@/api/generated';

import { getAdapters } from './adapters';
import { deleteFormBackup } from './formBackup';
import { clearPushes } from './pushRecord';
import { clearQueryCache } from './queryCache';

const USER_STORAGE_KEY = 'session-user';

export interface Session extends SessionResponse {
  role: Role;
  expiresAtMs: number;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

function activateSession({ token, user }: SessionResponse): void {
  const { role, exp } = jwtDecode<{ role: Role; exp: number }>(token);
  useSessionStore.setState({ session: { token, user, role, expiresAtMs: exp * 1000 } });
}

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function getAuthorizationHeader(): string | undefined {
  const session = getSession();
  return session ? `Bearer ${session.token}` : undefined;
}

/** Needs no network, and ignores the expiry: only the server's 401 ends a session. */
export async function restoreSession(): Promise<void> {
  const [token, userJson] = await Promise.all([
    getAdapters().tokenStore.readToken(),
    AsyncStorage.getItem(USER_STORAGE_KEY),
  ]);
  if (token && userJson) activateSession({ token, user: JSON.parse(userJson) as UserResponse });
}

export async function saveSession(response: SessionResponse): Promise<void> {
  await getAdapters().tokenStore.writeToken(response.token);
  await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(response.user));
  activateSession(response);
}

export async function saveSessionUser(user: UserResponse): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id) await saveSession({ token: session.token, user });
}

export async function clearSession(): Promise<void> {
  const session = getSession();
  if (!session) return;
  useSessionStore.setState({ session: null });
  await Promise.all([
    clearQueryCache(session.user.id),
    clearPushes(),
    deleteFormBackup(session.user.id),
    getAdapters().photoPicker.deletePickedPhotos(),
    AsyncStorage.removeItem(USER_STORAGE_KEY),
    getAdapters().tokenStore.deleteToken(),
  ]);
}
