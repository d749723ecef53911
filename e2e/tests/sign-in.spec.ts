import { fillField, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a new account reaches the app after choosing a role and entering a phone number', async ({
  page,
  apiUrl,
}) => {
  await openApp(page, { apiUrl });

  await pressControl(page, 'Continue with Google');
  await pressControl(page, 'New account');
  await pressControl(page, 'Continue');
  await fillField(page, 'Your name', 'Asha Menon');
  await fillField(page, 'Mobile number', '+91 98123 45678');
  await pressControl(page, 'Get started');
  await pressControl(page, 'Profile', 'tab');

  await expect(page.getByText('Customer · 98123 45678')).toBeVisible();
});
