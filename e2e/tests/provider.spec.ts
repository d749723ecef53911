import { assignBooking, createApplicant, createBooking, createSite, getDate } from '../support/api';
import { getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';
import { addPhoto, fillChecklistAndNotes } from '../support/reportSteps';

/** Returns a job that is assigned for tomorrow. */
async function createJob(admin, customer, provider) {
  const booking = await createBooking(customer, await createSite(customer), getDate(1));
  return assignBooking(admin, booking, provider);
}

async function completeEarly(page) {
  await pressControl(page, 'Complete');
  await pressControl(page, 'Start and complete now');
  await expect(page.getByText('Report sent')).toBeVisible();
}

test('acceptance check 6: a pending provider sees the application status and no jobs', async ({
  page,
  apiUrl,
}) => {
  await openApp(page, await createApplicant(apiUrl));

  await expect(page.getByText('We are reviewing your application')).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toHaveCount(0);
});

test('acceptance check 7: Complete is blocked without an after photo', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  const job = await createJob(admin, customer, provider);
  await openApp(page, provider, `/jobs/${job.id}/report`);
  await addPhoto(page, 'Add a before photo');
  await fillChecklistAndNotes(page, job);

  await pressControl(page, 'Complete');

  await expect(page.getByText('Add at least one after photo')).toBeVisible();
  expect((await customer.fetchJson('GET', `/bookings/${job.id}`)).status).toBe('assigned');
});

test('acceptance check 8: a report completes the booking with photos and sets a reminder', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  const job = await createJob(admin, customer, provider);
  await openApp(page, provider);
  await page.getByRole('button', { name: /12 Lake Road/ }).click();
  await pressControl(page, 'Start');
  await pressControl(page, 'Start now');
  await pressControl(page, 'Fill in the report');
  await addPhoto(page, 'Add a before photo');
  await addPhoto(page, 'Add an after photo');
  await fillChecklistAndNotes(page, job);

  await pressControl(page, 'Complete');
  await expect(page.getByText('Report sent')).toBeVisible();

  await openApp(page, customer, `/bookings/${job.id}`);
  await expect(getVisibleText(page, /^Completed$/).first()).toBeVisible();
  for (const name of ['Before photo 1', 'After photo 1']) {
    const image = page.getByRole('button', { name }).locator('img');
    await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  }
  const reminders = await customer.fetchJson('GET', '/reminders');
  expect(reminders.items).toMatchObject([{ dueDate: getDate(1 + 90) }]);
});

test('photos taken offline survive a restart and all reach the report', async ({
  page,
  apiUrl,
  admin,
  customer,
  provider,
}) => {
  const job = await createJob(admin, customer, provider);
  await openApp(page, provider, `/jobs/${job.id}/report`);
  await fillChecklistAndNotes(page, job);
  // Only the API is cut off, because the preview itself must load again.
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await addPhoto(page, 'Add a before photo');
  await addPhoto(page, 'Add a before photo');
  await addPhoto(page, 'Add an after photo');
  await expect(page.getByRole('button', { name: /Waiting to upload/ })).toHaveCount(3);
  await page.goto('/jobs');
  await expect(page.getByText(/0 of 3 photos uploaded/)).toBeVisible();

  await page.unroute(`${apiUrl}/**`);
  await page.getByRole('button', { name: /3 of 3 photos uploaded/ }).click({ timeout: 30_000 });
  await completeEarly(page);

  const { report } = await customer.fetchJson('GET', `/bookings/${job.id}`);
  expect(report.beforePhotos).toHaveLength(2);
  expect(report.afterPhotos).toHaveLength(1);
});
