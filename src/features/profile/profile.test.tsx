import { screen } from '@testing-library/react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { buildSession, buildUser } from '@test/factories/session';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

it('shows the new name after a save', async () => {
  mockRoute('PATCH /me', buildUser({ name: 'Riya Verma' }));
  await renderApp({ path: 'profile' });
  await pressControl(/Your details/);
  await fillField('Your name', 'Riya Verma');

  await pressControl('Save');

  expect(await screen.findByText('Riya Verma')).toBeOnTheScreen();
});

it('keeps the typed phone number beside the server’s refusal', async () => {
  const message = 'Enter a mobile number.';
  mockRefusal('PATCH /me', 422, { code: 'validation_failed', message, fields: { phone: message } });
  await renderApp({ path: 'profile/edit' });
  await fillField('Mobile number', '080 2345 6789');

  await pressControl('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('080 2345 6789');
});

it('asks before discarding an edit', async () => {
  await renderApp({ path: 'profile/edit' });
  await fillField('Your name', 'Riya Verma');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables Save offline and says why', async () => {
  await renderApp({ path: 'profile/edit' });

  await goOffline();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to do this')).toBeOnTheScreen();
});

it('opens a customer’s sites', async () => {
  mockRoute('GET /sites', buildPage([]));
  await renderApp({ path: 'profile' });

  await pressControl(/My sites/);

  expect(await screen.findByText('Add your first solar site')).toBeOnTheScreen();
});

it('deletes the stored token at sign-out', async () => {
  const { adapters } = await renderApp({ path: 'profile' });
  await pressControl('Sign out');

  await pressControl('Sign out');

  expect(await adapters.tokenStore.readToken()).toBeNull();
});

it('shows the provider’s tabs after a role switch', async () => {
  await renderApp({ path: 'profile' });
  mockRoute('PATCH /me', buildUser({ role: 'provider' }));
  mockRoute('POST /auth/refresh', buildSession({ role: 'provider' }));
  await pressControl(/Switch to provider/);

  await pressControl('Switch');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeOnTheScreen();
});

it('shows why a role switch is refused', async () => {
  const message = 'You can switch role once you have no active booking or job.';
  mockRefusal('PATCH /me', 409, { code: 'role_has_active_bookings', message });
  await renderApp({ path: 'profile' });
  await pressControl(/Switch to provider/);

  await pressControl('Switch');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
