import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage, mockRoute } from '@test/api';
import { buildBooking } from '@test/factories/bookings';
import { buildNotification } from '@test/factories/notifications';
import { buildUser } from '@test/factories/session';
import { buildSite } from '@test/factories/sites';
import { createFakeAdapters } from '@test/fakeAdapters';
import { FakeWebSocket } from '@test/FakeWebSocket';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

beforeEach(() => {
  mockRoute('GET /notifications', buildPage([buildNotification({ id: 7 })]));
  mockRoute('GET /notifications/unread-count', { count: 1 });
  mockRoute('GET /bookings/booking-1', buildBooking());
  mockRoute('GET /sites', buildPage([buildSite({ id: 'site-1', name: 'Home rooftop' })]));
});

it('updates the bell when the socket reports a change', async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await act(async () => FakeWebSocket.getLatest().acceptConnection());
  mockRoute('GET /notifications/unread-count', { count: 100 });

  await act(async () => FakeWebSocket.getLatest().emitTopics(['notifications']));

  expect(await screen.findByLabelText('Notifications, 99+ unread')).toBeOnTheScreen();
});

it('opens the booking of a tapped entry and marks the entry read', async () => {
  const markRead = mockRoute('POST /notifications/7/read', {});
  await renderApp({ path: 'notifications' });

  await pressControl(/Provider assigned/);

  expect(await screen.findByText('BK-7Q4M2')).toBeOnTheScreen();
  expect(markRead).toHaveBeenCalledTimes(1);
});

it('opens the subject of the system notification that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.push.onReceive.mockImplementation((handler) => {
    handler({ type: 'booking_assigned', subjectId: 'booking-1' });
    return () => {};
  });

  await renderApp({ adapters });

  expect(await screen.findByText('BK-7Q4M2')).toBeOnTheScreen();
});

it('marks entries read up to the newest one shown', async () => {
  const markAllRead = mockRoute('POST /notifications/read', {});
  await renderApp({ path: 'notifications' });

  await pressControl('Mark all as read');

  expect(markAllRead.mock.lastCall[0].body).toEqual({ lastId: 7 });
});

it('leaves reminders out of the inbox with the permission denied', async () => {
  const listEntries = mockRoute('GET /notifications', buildPage([]));
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue('denied');

  await renderApp({ path: 'notifications', adapters });

  await screen.findByText(/reminders show only on Home/);
  await screen.findByText('No notifications yet');
  expect(listEntries.mock.lastCall[0].query).toEqual({ includeReminders: 'false' });
});

it('does not request the permission at launch', async () => {
  const { adapters } = await renderApp();

  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
});

it('registers the phone once the permission is granted after a booking', async () => {
  const { adapters } = await renderApp({ path: 'bookings/booking-1?justConfirmed=true' });

  await pressControl('Turn on notifications');

  expect(adapters.push.register).toHaveBeenCalledWith('user-1');
});

it('turns reminders off', async () => {
  const updateUser = mockRoute('PATCH /me', buildUser({ remindersEnabled: false }));
  await renderApp({ path: 'profile/reminders' });

  await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', false));

  expect(updateUser.mock.lastCall[0].body).toEqual({ remindersEnabled: false });
});

it('says why the reminder switch is unavailable offline', async () => {
  await renderApp({ path: 'profile/reminders' });

  await goOffline();

  expect(screen.getByText('Connect to the internet to do this')).toBeOnTheScreen();
});

it('saves a site’s interval', async () => {
  const updateSite = mockRoute('PATCH /sites/site-1', buildSite());
  await renderApp({ path: 'profile/reminders' });
  await pressControl(/Home rooftop/);
  await pressControl('30 days', 'radio');

  await pressControl('Save');

  expect(updateSite.mock.lastCall[0].body).toEqual({ cleaningIntervalDays: 30 });
});

it('refuses an interval of 7 days with the allowed range', async () => {
  await renderApp({ path: 'profile/reminders' });
  await pressControl(/Home rooftop/);
  await fillField('Days between services', '7');

  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 8 to 365.')).toBeOnTheScreen();
});
