/** Stand-ins for push. In the JavaScript console, `devPush` lists their calls and fires them. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters, NotificationPermission, PushSubject } from '@/adapters/types';

const PERMISSION_KEY = 'dev-notification-permission';

const calls: { method: string; argument: unknown }[] = [];
const pressHandlers = new Set<(subject: PushSubject) => void>();
let runBackgroundTask = async (): Promise<void> => undefined;

function createRecorder(method: string): (argument?: unknown) => Promise<void> {
  return async (argument) => {
    calls.push({ method, argument });
  };
}

function setPermission(permission: NotificationPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_KEY, permission);
}

export const fakePushAdapters: Pick<Adapters, 'push' | 'notifications' | 'backgroundTask'> = {
  push: {
    async register(userId) {
      calls.push({ method: 'register', argument: userId });
      return `dev-token-${userId}`;
    },
    schedule: createRecorder('schedule'),
    onReceive(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
  },
  notifications: {
    getPermission: async () =>
      ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined') as NotificationPermission,
    async requestPermission() {
      await setPermission('granted');
      return 'granted';
    },
    display: createRecorder('display'),
    cancelScheduled: createRecorder('cancelScheduled'),
    cancelAll: createRecorder('cancelAll'),
  },
  backgroundTask: {
    defineTask(runTask) {
      runBackgroundTask = runTask;
    },
    registerTask: createRecorder('registerTask'),
  },
};

Object.assign(globalThis, {
  devPush: {
    calls,
    setPermission,
    pressNotification: (subject: PushSubject) =>
      pressHandlers.forEach((handler) => handler(subject)),
    runBackgroundTask: () => runBackgroundTask(),
  },
});
