import { assignBooking, createBooking, createSite } from '../support/api';
import { getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

test('acceptance check 10: offline, Bookings lists cached items and Book service says why not', async ({
  page,
  customer,
}) => {
  await createBooking(customer, await createSite(customer));
  await openApp(page, customer);
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('checklistItems'),
    `query-cache:${customer.id}`,
  );
  // A phone has the app installed, so only the API is cut off for the launch in airplane mode.
  await page.route(`${customer.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();

  await pressControl(page, 'Bookings', 'tab');
  await expect(getVisibleText(page, "You're offline. Last updated").last()).toBeVisible();
  await expect(getVisibleText(page, '1 upcoming')).toBeVisible();
  await expect(page.getByRole('button', { name: /Home rooftop/ }).last()).toBeVisible();
  await pressControl(page, 'Book service');

  await expect(
    getVisibleText(page, "You're offline. Connect to the internet to book a service."),
  ).toBeVisible();
});

test('a job that the provider starts changes on the customer’s open screen', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  const booking = await createBooking(customer, await createSite(customer));
  await assignBooking(admin, booking, provider);
  const firstMessage = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, customer, '/bookings');
  await firstMessage;
  await page.waitForLoadState('networkidle');
  await expect(getVisibleText(page, 'Assigned')).toBeVisible();

  await provider.fetchJson('POST', `/bookings/${booking.id}/start`);

  await expect(getVisibleText(page, 'In progress')).toBeVisible();
});
