import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';

import { configureApiClient } from '@/lib/http';
import { API_URL, mockRoute } from '@test/api';

import { createNotifeeAdapters } from './notifeePush';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const IS_ANDROID = Platform.OS === 'android';
const SUBJECT = { type: 'reminder', subjectId: 'site-1' };
const REMINDER = {
  id: 'reminder-2027-04-20-due',
  title: 'Cleaning due on 20 April',
  body: 'Book a visit.',
  subject: SUBJECT,
  fireAtMs: Date.parse('2027-04-20T03:30Z'),
};
const PRESSED = { id: REMINDER.id, data: { subject: JSON.stringify(SUBJECT) } };

function emitEvent(subscribe, type = EventType.PRESS) {
  return subscribe.mock.lastCall[0]({ type, detail: { notification: PRESSED } });
}

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

it('registers the same installation token for each account', async () => {
  configureApiClient(API_URL);
  const saveToken = mockRoute('POST /push-tokens', {});
  const { push } = createNotifeeAdapters();

  const token = await push.register('user-1');
  await push.register('user-2');

  expect(saveToken.mock.calls.map(([{ body }]) => body)).toEqual([{ token }, { token }]);
});

it('schedules a reminder that passes Notifee’s own validation', async () => {
  await createNotifeeAdapters().push.schedule(REMINDER);

  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(validateNotification(notification).id).toBe('reminder-2027-04-20-due');
  expect(validateTrigger(trigger)).toMatchObject({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.fireAtMs,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

it('escapes markup only on Android, which parses it', async () => {
  await createNotifeeAdapters().notifications.display({ ...REMINDER, body: '<b>R&D</b>' });

  const expected = IS_ANDROID ? '&lt;b&gt;R&amp;D&lt;/b&gt;' : '<b>R&D</b>';
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expected);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (method) => {
  const handler = jest.fn();
  createNotifeeAdapters().push.onReceive(handler);

  await emitEvent(notifee[method]);

  expect(handler.mock.calls).toEqual([[SUBJECT]]);
});

it('ignores a dismissal', () => {
  const handler = jest.fn();
  createNotifeeAdapters().push.onReceive(handler);

  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

it('reports the tap that launched the app once', async () => {
  const handler = jest.fn();
  const { push } = createNotifeeAdapters();
  notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED });
  await emitEvent(IS_ANDROID ? notifee.onBackgroundEvent : notifee.onForegroundEvent);

  push.onReceive(handler);
  await jest.advanceTimersByTimeAsync(0);

  expect(handler.mock.calls).toEqual([[SUBJECT]]);
});

it('does not report the tap that launched the app to the next account', async () => {
  const { push, notifications } = createNotifeeAdapters();
  notifee.getInitialNotification.mockResolvedValue({ notification: PRESSED });
  push.onReceive(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  await notifications.cancelAll();
  const handler = jest.fn();

  push.onReceive(handler);
  await jest.advanceTimersByTimeAsync(0);

  expect(handler).not.toHaveBeenCalled();
});

it('treats a denial before the first request as undetermined only on Android', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

  const permission = await createNotifeeAdapters().notifications.getPermission();

  expect(permission).toBe(IS_ANDROID ? 'undetermined' : 'denied');
});

it.each([
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %i after a request to %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createNotifeeAdapters().notifications.requestPermission()).toBe(expected);
});
