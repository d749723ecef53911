import { screen } from '@testing-library/react-native';

import { mockRefusal, mockRoute, setServerReachable } from '@test/api';
import { buildSession, buildUser } from '@test/factories/session';
import { fillField, pressControl, renderApp } from '@test/renderApp';

describe('sign-in', () => {
  it('offers the role choice with Customer selected after a first sign-in', async () => {
    mockRoute('POST /auth/google', buildSession({ phone: null }));
    await renderApp({ user: null });

    await pressControl('Continue with Google');

    expect(await screen.findByRole('radio', { name: /Customer/ })).toBeChecked();
  });

  it('shows a retry message when the server is unreachable', async () => {
    await renderApp({ user: null });
    setServerReachable(false);

    await pressControl('Continue with Google');

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  it('switches to Hindi', async () => {
    await renderApp({ user: null });

    await pressControl('हिन्दी');

    expect(screen.getByRole('button', { name: 'Google से आगे बढ़ें' })).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('refuses a 9-digit phone number', async () => {
    await renderApp({ user: { phone: null } });
    await pressControl('Continue');
    await fillField('Mobile number', '987654321');

    await pressControl('Get started');

    expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  });

  it('sends the chosen role with the name and phone', async () => {
    const update = mockRoute('PATCH /me', buildUser({ role: 'provider' }));
    await renderApp({ user: { phone: null } });
    await pressControl(/Provider/, 'radio');
    await pressControl('Continue');
    await fillField('Mobile number', '9876543210');

    await pressControl('Get started');

    expect(update.mock.calls[0][0].body).toMatchObject({ role: 'provider', phone: '9876543210' });
  });
});

describe('session', () => {
  it('signs out on a 401', async () => {
    mockRefusal('PATCH /me', 401, { code: 'session_invalid', message: 'Please sign in again.' });
    await renderApp({ path: 'profile/edit' });

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  it('shows the cached profile after a launch without a network', async () => {
    setServerReachable(false);

    await renderApp({ path: 'profile' });

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByText('Riya Sharma')).toBeOnTheScreen();
  });
});
