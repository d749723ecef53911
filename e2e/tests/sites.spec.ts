import { assignBooking, createBooking, createSite } from '../support/api';
import { getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';

test('acceptance check 1: a new customer is asked to add a first site', async ({
  page,
  customer,
}) => {
  await openApp(page, customer);

  await expect(getVisibleText(page, 'Add your first solar site')).toBeVisible();
});

test('acceptance check 12: deleting a site with an assigned booking is refused', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  const site = await createSite(customer);
  const booking = await assignBooking(admin, await createBooking(customer, site), provider);
  await openApp(page, customer, `/sites/${site.id}`);
  await pressControl(page, 'Delete site');

  await pressControl(page, 'Delete site');

  await expect(page.getByRole('alert')).toContainText(
    `This site cannot be deleted while it has active bookings: ${booking.reference}.`,
  );
});
