import {
  assignBooking,
  createBooking,
  createSite,
  createVerifiedProvider,
  getDate,
  sendRequest,
} from '../support/api';
import { getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

test.afterEach(({ apiUrl }) => sendRequest(`${apiUrl}/dev/clock`, 'PUT', { now: null }));

test('acceptance check 5: a provider who covers only 110001 is not offered for 560001', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  const delhiProvider = await createVerifiedProvider(admin, { pincodes: ['110001'] });
  const booking = await createBooking(customer, await createSite(customer, { pincode: '560001' }));
  await openApp(page, admin, '/queue');
  await page.getByRole('searchbox').fill(booking.reference);

  await pressControl(page, `Assign ${booking.reference}`);

  await expect(page.getByRole('radio', { name: provider.businessName })).toBeVisible();
  await expect(page.getByRole('radio', { name: delhiProvider.businessName })).toHaveCount(0);
});

test('an admin finds a no-show under Needs attention and reassigns it', async ({
  page,
  apiUrl,
  admin,
  customer,
  provider,
}) => {
  const replacement = await createVerifiedProvider(admin);
  const booking = await createBooking(customer, await createSite(customer), getDate(1), 'morning');
  await assignBooking(admin, booking, provider);
  await sendRequest(`${apiUrl}/dev/clock`, 'PUT', { now: `${booking.date}T11:30:00+05:30` });
  await openApp(page, admin, '/queue');
  await pressControl(page, 'Needs attention', 'radio');
  await page.getByRole('searchbox').fill(booking.reference);
  await page.getByRole('button', { name: `${booking.reference} · Asha Menon` }).click();
  await expect(getVisibleText(page, 'Not started in its slot')).toBeVisible();

  await pressControl(page, 'Reassign');
  await page.getByRole('radio', { name: replacement.businessName }).click();
  await pressControl(page, `Assign ${replacement.businessName}`);

  await expect(getVisibleText(page, `Taken from ${provider.businessName}`)).toBeVisible();
  await expect(getVisibleText(page, 'Not started in its slot')).toHaveCount(0);
  const job = await replacement.fetchJson('GET', `/bookings/${booking.id}`);
  expect(job.status).toBe('assigned');
});
