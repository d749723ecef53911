import { create } from 'zustand';

import type { NotificationPermission } from '@/adapters/types';
import { getAdapters } from '@/lib/adapters';

const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

/** Undefined until the phone has answered. */
export function useNotificationPermission(): NotificationPermission | undefined {
  return usePermissionStore((state) => state.permission);
}

/** The user can change the permission in the phone's settings at any time. */
export async function refreshPermission(): Promise<void> {
  usePermissionStore.setState({ permission: await getAdapters().notifications.getPermission() });
}

export async function requestPermission(): Promise<void> {
  const permission = await getAdapters().notifications.requestPermission();
  usePermissionStore.setState({ permission });
}
