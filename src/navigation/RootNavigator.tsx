import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import { useSessionSync } from '@/features/auth/hooks/useSessionSync';
import { useDraftSync } from '@/features/report-draft/hooks/useDraftSync';
import { createPersistOptions, queryClient } from '@/lib/queryCache';
import { useSessionStore } from '@/lib/session';
import { SessionContext, useSession } from '@/lib/SessionContext';

import { OnboardingNavigator, SignInNavigator } from './AuthNavigator';
import { RoleNavigator } from './RoleNavigator';

function SignedInApp(): ReactNode {
  const { user, role } = useSession();
  const [persistOptions] = useState(() => createPersistOptions(user.id));
  useSessionSync();
  useDraftSync();
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {user.phone === null ? (
        <OnboardingNavigator canChooseRole={role !== 'admin'} />
      ) : (
        <RoleNavigator key={role} role={role} />
      )}
    </PersistQueryClientProvider>
  );
}

export function RootNavigator(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    return (
      <QueryClientProvider client={queryClient}>
        <SignInNavigator />
      </QueryClientProvider>
    );
  }
  return (
    <SessionContext value={session}>
      <SignedInApp key={session.user.id} />
    </SessionContext>
  );
}
