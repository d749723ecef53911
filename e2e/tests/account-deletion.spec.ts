import { createBooking, createSite } from '../support/api';
import { openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

test('a customer deletes their account, and an admin erases it early', async ({
  page,
  admin,
  customer,
}) => {
  const booking = await createBooking(customer, await createSite(customer));
  const eraseButton = page.getByRole('button', { name: `Erase now: ${customer.user.email}` });
  await openApp(page, customer, '/profile');

  await pressControl(page, 'Delete my account');
  await expect(page.getByText('1 upcoming booking is cancelled')).toBeVisible();
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await openApp(page, admin, '/manage/deletions');
  await eraseButton.click();
  await pressControl(page, 'Erase for good');

  await expect(page.getByText('Account erased')).toBeVisible();
  await expect(eraseButton).toBeHidden();
  expect(await admin.fetchJson('GET', `/bookings/${booking.id}`)).toMatchObject({
    status: 'cancelled',
    siteName: '—',
  });
});
