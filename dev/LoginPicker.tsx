import type { ReactNode } from 'react';
import { create } from 'zustand';

import type { IdentityProvider } from '@/adapters/types';
import { Avatar, ListRow, Sheet } from '@/shared/components';

const TEST_LOGINS = [
  { email: 'customer@example.com', name: 'Riya Sharma', description: 'Homeowner' },
  { email: 'schools@example.com', name: 'Meera Iyer', description: 'Organisation with many sites' },
  { email: 'provider@example.com', name: 'Sunline Services', description: 'Verified provider' },
  { email: 'brightroof@example.com', name: 'Brightroof Care', description: 'Verified provider' },
  { email: 'pending@example.com', name: 'Deccan Solar', description: 'Pending provider' },
  { email: 'rejected@example.com', name: 'Rao Electricals', description: 'Rejected provider' },
  { email: 'admin@example.com', name: 'Kavya Nair', description: 'Admin' },
];

const usePickerStore = create<{ resolve: ((idToken: string | null) => void) | null }>(() => ({
  resolve: null,
}));

// Accounts created since launch, so that a tester can switch role and come back.
const createdEmails: string[] = [];

export const testIdentity: IdentityProvider = {
  requestIdToken: () => new Promise((resolve) => usePickerStore.setState({ resolve })),
  signOut: () => Promise.resolve(),
};

function selectEmail(email: string | null): void {
  usePickerStore.getState().resolve?.(email && `dev:${email}`);
  usePickerStore.setState({ resolve: null });
}

function createAccount(): void {
  const email = `new-${Date.now().toString(36)}@example.com`;
  createdEmails.unshift(email);
  selectEmail(email);
}

export function LoginPicker(): ReactNode {
  const isOpen = usePickerStore((state) => state.resolve !== null);
  if (!isOpen) return null;
  const createdLogins = createdEmails.map((email) => ({
    email,
    name: email,
    description: 'Created by you',
  }));
  return (
    <Sheet title="Test logins" onClose={() => selectEmail(null)}>
      <ListRow icon="add" tone="accent" title="New account" onPress={createAccount} />
      {[...createdLogins, ...TEST_LOGINS].map(({ email, name, description }) => (
        <ListRow
          key={email}
          leading={<Avatar name={name} tone="tint" />}
          title={name}
          subtitle={description}
          onPress={() => selectEmail(email)}
        />
      ))}
    </Sheet>
  );
}
