import { screen } from '@testing-library/react-native';

import { mockRefusal, mockRoute } from '@test/api';
import { pressControl, renderApp } from '@test/renderApp';

const EFFECTS = {
  cancelledBookingCount: 2,
  returnedJobCount: 0,
  purgeDate: '2027-02-04',
  isLastAdmin: false,
};

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

beforeEach(() => {
  mockRoute('GET /me/deletion', EFFECTS);
  mockRoute('POST /me/deletion', { purgeDate: '2027-02-04' });
});

it('opens the privacy notice before sign-in', async () => {
  await renderApp({ user: null });

  await pressControl('Privacy notice');

  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});

it('says how many bookings a deletion cancels', async () => {
  await renderApp({ path: 'profile/delete' });

  expect(await screen.findByText('2 upcoming bookings are cancelled')).toBeOnTheScreen();
});

it('removes the session after a deletion', async () => {
  const { adapters } = await renderApp({ path: 'profile/delete' });

  await confirmDeletion();

  expect(await adapters.tokenStore.readToken()).toBeNull();
});

it('shows a failed deletion in the confirmation', async () => {
  mockRefusal('POST /me/deletion', 500, { code: 'internal_error', message: 'Please try again.' });
  await renderApp({ path: 'profile/delete' });

  await confirmDeletion();

  expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
});

it('disables deletion for the last admin', async () => {
  mockRoute('GET /me/deletion', { ...EFFECTS, isLastAdmin: true });

  await renderApp({ path: 'profile/delete', user: { role: 'admin' } });

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
