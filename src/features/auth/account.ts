import { createSession, refreshSession, updateCurrentUser, type UserUpdate } from '@/api/generated';
import { getAdapters } from '@/lib/adapters';
import { queryClient } from '@/lib/queryCache';
import { clearSession, getSession, saveSession, saveSessionUser } from '@/lib/session';

export async function signIn(): Promise<void> {
  const idToken = await getAdapters().identity.requestIdToken();
  if (idToken) await saveSession((await createSession({ body: { idToken } })).data);
}

export async function signOut(): Promise<void> {
  await clearSession();
  await getAdapters().identity.signOut();
}

/** Replaces the token with one that has the current role and a new expiry. */
export async function renewSession(): Promise<void> {
  const { data } = await refreshSession();
  const session = getSession();
  if (session?.user.id !== data.user.id) return;
  // The same query keys hold different rows for another role.
  if (session.role !== data.user.role) queryClient.removeQueries();
  await saveSession(data);
}

export async function updateAccount(body: UserUpdate): Promise<void> {
  const { data: user } = await updateCurrentUser({ body });
  if (user.role === getSession()?.role) await saveSessionUser(user);
  else await renewSession();
}
