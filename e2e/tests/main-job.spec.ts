import { fillField, getVisibleText, openApp, pressControl } from '../support/app';
import {
  confirmBooking,
  continueToReviewStep,
  continueToScheduleStep,
} from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';
import { addPhoto, fillChecklistAndNotes } from '../support/reportSteps';

async function addSite(page) {
  await pressControl(page, 'Add a site');
  await fillField(page, 'Site name', 'Terrace');
  await fillField(page, 'Capacity', '5.5');
  await fillField(page, 'Panel count', '10');
  await fillField(page, 'Address', '9 Hill Street, Bengaluru');
  await fillField(page, 'Pincode', '560001');
  await pressControl(page, 'Save site');
}

async function bookCleaning(page) {
  await pressControl(page, 'Book service');
  await continueToScheduleStep(page);
  await continueToReviewStep(page);
  await confirmBooking(page);
  await expect(page.getByText('Your booking is confirmed')).toBeVisible();
}

async function assignProvider(page, booking, provider) {
  await page.getByRole('searchbox').fill(booking.reference);
  await pressControl(page, `Assign ${booking.reference}`);
  await page.getByRole('radio', { name: provider.businessName }).click();
  await pressControl(page, `Assign ${provider.businessName}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function completeJob(page, booking) {
  await pressControl(page, 'Start');
  await pressControl(page, 'Start now');
  await pressControl(page, 'Fill in the report');
  await addPhoto(page, 'Add a before photo');
  await addPhoto(page, 'Add an after photo');
  await fillChecklistAndNotes(page, booking);
  await pressControl(page, 'Complete');
  await expect(page.getByText('Report sent')).toBeVisible();
}

async function rateVisit(page) {
  await pressControl(page, 'Rate visit');
  await pressControl(page, '5 stars', 'radio');
  await pressControl(page, 'Send rating');
}

test('a new customer books, an admin assigns, the provider completes and the customer rates', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  test.slow();
  await openApp(page, customer);
  await addSite(page);
  await bookCleaning(page);
  const [{ id }] = (await customer.fetchJson('GET', '/bookings')).items;
  const getBooking = () => admin.fetchJson('GET', `/admin/bookings/${id}`);
  const booking = await getBooking();

  await openApp(page, admin, '/queue');
  await assignProvider(page, booking, provider);

  await openApp(page, provider);
  await page.getByRole('button', { name: /9 Hill Street/ }).click();
  await expect.poll(async () => (await getBooking()).providerOpenedAt).not.toBeNull();
  await completeJob(page, booking);

  await openApp(page, customer, `/bookings/${id}`);
  await expect(getVisibleText(page, 'All panels washed.')).toBeVisible();
  await rateVisit(page);

  await expect(page.getByText('Your rating', { exact: true })).toBeVisible();
  expect(await getBooking()).toMatchObject({ status: 'completed', rating: { stars: 5 } });
});
