/** The only module that imports Notifee, which throws in Expo Go and in a browser. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { savePushToken } from '@/api/generated';
import { i18n } from '@/lib/i18n';
import { colors } from '@/lib/theme';

import type { Adapters, NotificationPermission, PushMessage, PushSubject } from './types';

const INSTALLATION_ID_KEY = 'installation-id';
const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';

// Android parses a notification's text as HTML, and the text can quote a user.
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function buildNotification({ id, subject, ...text }: PushMessage): Promise<Notification> {
  const channel = subject.type === 'reminder' ? 'reminders' : 'updates';
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`notifications.channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(text.body);
  return {
    id,
    title: escapeText(text.title),
    body,
    data: { subject: JSON.stringify(subject) },
    android: {
      channelId,
      // plugins/withNotificationIcon.js adds this drawable.
      smallIcon: 'ic_notification',
      color: colors.accentText,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  };
}

async function getInstallationId(): Promise<string> {
  const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before the first request.
  const isRefused =
    Platform.OS !== 'android' || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY));
  return isRefused ? 'denied' : 'undetermined';
}

/** Call it from the entry point: Notifee needs its background handler before React starts. */
export function createNotifeeAdapters(): Pick<Adapters, 'push' | 'notifications'> {
  let pressHandler: ((subject: PushSubject) => void) | undefined;
  let pendingSubject: PushSubject | undefined;
  let lastPressedId: string | undefined;
  let hasReadLaunchTap = false;

  function reportPress(notification: Notification | undefined): void {
    // At a cold start, Android reports one tap as an event and as the initial notification.
    if (!notification?.data?.subject || notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    const subject = JSON.parse(notification.data.subject as string) as PushSubject;
    if (pressHandler) pressHandler(subject);
    else pendingSubject = subject;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    push: {
      // The server takes the user from the session.
      async register() {
        const token = await getInstallationId();
        await savePushToken({ body: { token } });
        return token;
      },
      async schedule(reminder) {
        await notifee.createTriggerNotification(await buildNotification(reminder), {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.fireAtMs,
          // An inexact alarm fires during Doze, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      },
      onReceive(handler) {
        pressHandler = handler;
        if (pendingSubject) handler(pendingSubject);
        pendingSubject = undefined;
        // iOS reports the tap that launched the app as a foreground event. On Android it is read
        // once, so that the next account to sign in does not open its subject.
        if (Platform.OS === 'android' && !hasReadLaunchTap) {
          hasReadLaunchTap = true;
          void notifee.getInitialNotification().then((tap) => reportPress(tap?.notification));
        }
        return () => {
          pressHandler = undefined;
        };
      },
    },
    notifications: {
      getPermission,
      async requestPermission() {
        await notifee.requestPermission();
        await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
        return getPermission();
      },
      async display(message) {
        await notifee.displayNotification(await buildNotification(message));
      },
      cancelScheduled: (id) => notifee.cancelTriggerNotification(id),
      async cancelAll() {
        pendingSubject = undefined;
        lastPressedId = undefined;
        await notifee.cancelAllNotifications();
      },
    },
  };
}
