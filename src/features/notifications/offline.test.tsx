import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { queryClient } from '@/lib/queryCache';
import { buildPage, mockRoute, setServerReachable } from '@test/api';
import { buildBooking, buildBookingItem } from '@test/factories/bookings';
import { FakeWebSocket } from '@test/FakeWebSocket';
import { goOffline, pressControl, renderApp } from '@test/renderApp';

/** Opens only Profile, and waits until the upcoming booking's detail is stored. */
async function launchOnline() {
  mockRoute('GET /bookings', buildPage([buildBookingItem()]));
  mockRoute('GET /bookings/booking-1', buildBooking());
  const launch = await renderApp({ path: 'profile' });
  await act(async () => FakeWebSocket.getLatest().acceptConnection());
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('query-cache:user-1')).toContain('12 Lake Road'),
  );
  return launch;
}

function relaunchOffline(options) {
  screen.unmount();
  queryClient.clear();
  setServerReachable(false);
  return renderApp(options);
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Sign out');
}

it('lists bookings from a cache that is a week old', async () => {
  await launchOnline();
  jest.setSystemTime(new Date('2027-01-17T05:00Z'));

  await relaunchOffline({ path: 'bookings' });

  expect(await screen.findByText(/Last updated 10 Jan/)).toBeOnTheScreen();
  expect(screen.getByText('Panel cleaning')).toBeOnTheScreen();
});

it('shows offline the detail of an upcoming booking that was never opened', async () => {
  await launchOnline();

  await relaunchOffline({ path: 'bookings/booking-1' });

  expect(await screen.findByText('Soft-water wash of every panel')).toBeOnTheScreen();
});

it('shows a second account nothing of the first', async () => {
  await launchOnline();
  await signOut();
  screen.unmount();
  setServerReachable(false);

  await renderApp({ path: 'bookings', user: { id: 'user-2', name: 'Arjun Mehta' } });

  expect(await screen.findByText(/not saved on your phone yet/)).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).not.toContain('query-cache:user-1');
});

it('removes cached photos and scheduled reminders at sign-out', async () => {
  const { adapters } = await renderApp({ path: 'profile' });

  await signOut();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(adapters.notifications.cancelAll).toHaveBeenCalled();
});

it('recovers by itself when the server answers again', async () => {
  await renderApp({ path: 'profile' });
  await goOffline();

  setServerReachable(true);
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen();
});
