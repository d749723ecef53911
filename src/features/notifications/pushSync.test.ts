import { installAdapters } from '@/lib/adapters';
import { configureApiClient } from '@/lib/http';
import { clearSession, saveSession, useSessionStore } from '@/lib/session';
import { API_URL, buildPage, mockRoute } from '@test/api';
import { buildNotification } from '@test/factories/notifications';
import { buildSession } from '@test/factories/session';
import { createFakeAdapters } from '@test/fakeAdapters';

import { syncPushes, syncPushesInBackground } from './pushSync';

const PUSH = {
  pushId: 'reminder-2027-01-20-due',
  siteId: 'site-1',
  title: 'Cleaning due on 20 January',
  body: 'Book a visit.',
  fireAt: '2027-01-20T09:00:00+05:30',
};

let adapters;

function syncWithServer({ entries = [], pushes = [] } = {}) {
  mockRoute('GET /notifications', buildPage(entries));
  mockRoute('GET /reminders/schedule', buildPage(pushes));
  return syncPushes();
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue('granted');
  installAdapters(adapters);
  configureApiClient(API_URL);
  await saveSession(buildSession());
});

it('does not replay the inbox at the first sync', async () => {
  await syncWithServer({ entries: [buildNotification()] });

  expect(adapters.notifications.display).not.toHaveBeenCalled();
});

it('displays a new entry once when syncs overlap', async () => {
  await syncWithServer();

  await Promise.all([syncWithServer({ entries: [buildNotification()] }), syncPushes()]);

  expect(adapters.notifications.display).toHaveBeenCalledTimes(1);
});

it('schedules a reminder for its time', async () => {
  await syncWithServer({ pushes: [PUSH] });

  expect(adapters.push.schedule).toHaveBeenCalledWith({
    id: 'reminder-2027-01-20-due',
    title: 'Cleaning due on 20 January',
    body: 'Book a visit.',
    subject: { type: 'reminder', subjectId: 'site-1' },
    fireAtMs: Date.parse('2027-01-20T03:30Z'),
  });
});

it('cancels a reminder that the server no longer lists', async () => {
  await syncWithServer({ pushes: [PUSH] });

  await syncWithServer();

  expect(adapters.notifications.cancelScheduled).toHaveBeenCalledWith('reminder-2027-01-20-due');
});

it('does not display the inbox entry of a reminder that the phone has fired', async () => {
  await syncWithServer({ pushes: [PUSH] });
  jest.setSystemTime(new Date('2027-01-20T03:30:10Z'));
  await syncWithServer();

  await syncWithServer({ entries: [buildNotification({ type: 'reminder', pushId: PUSH.pushId })] });

  expect(adapters.notifications.display).not.toHaveBeenCalled();
});

it('schedules nothing with the permission denied', async () => {
  adapters.notifications.getPermission.mockResolvedValue('denied');

  await syncWithServer({ pushes: [PUSH] });

  expect(adapters.push.schedule).not.toHaveBeenCalled();
});

it('schedules nothing when the user signs out during the request', async () => {
  mockRoute('GET /notifications', buildPage([]));
  mockRoute('GET /reminders/schedule', async () => {
    await clearSession();
    return [200, buildPage([PUSH])];
  });

  await syncPushes();

  expect(adapters.push.schedule).not.toHaveBeenCalled();
});

it('restores the session for a background task in a new process', async () => {
  await syncWithServer();
  mockRoute('GET /notifications', buildPage([buildNotification()]));
  useSessionStore.setState({ session: null });

  await syncPushesInBackground();

  expect(adapters.notifications.display).toHaveBeenCalledTimes(1);
});
