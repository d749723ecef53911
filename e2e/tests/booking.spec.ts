import { assignBooking, completeBooking, createBooking, createSite, getDate } from '../support/api';
import { getVisibleText, openApp, pressControl } from '../support/app';
import {
  confirmBooking,
  continueToReviewStep,
  continueToScheduleStep,
  formatDayLabel,
  SCOPE_BOX,
} from '../support/bookingSteps';
import { expect, test } from '../support/fixtures';
import { importSites } from '../support/siteImport';

/** Returns a function that resolves to the number of taps since this call. */
async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

async function openScheduleStep(page, customer) {
  await createSite(customer);
  await openApp(page, customer, '/book');
  await continueToScheduleStep(page);
}

async function openBookingsTab(page) {
  await expect(page.getByText('Your booking is confirmed')).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Bookings', 'tab');
}

test('acceptance check 2: a 5.5 kW site is quoted ₹1,100, ₹198 and ₹1,298', async ({
  page,
  customer,
}) => {
  await openScheduleStep(page, customer);

  await continueToReviewStep(page);

  await expect(page.getByText('Subtotal₹1,100')).toBeVisible();
  await expect(page.getByText('GST 18%₹198')).toBeVisible();
  await expect(page.getByText('Total₹1,298').first()).toBeVisible();
});

test('acceptance check 3: Confirm is disabled until the scope box is ticked', async ({
  page,
  customer,
}) => {
  await openScheduleStep(page, customer);
  await continueToReviewStep(page);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await pressControl(page, SCOPE_BOX, 'checkbox');

  await expect(page.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('acceptance check 4: a confirmed booking is under Upcoming as requested', async ({
  page,
  customer,
}) => {
  await openScheduleStep(page, customer);
  await continueToReviewStep(page);

  await confirmBooking(page);

  await openBookingsTab(page);
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Panel cleaning.*Requested/ })).toBeVisible();
});

test('acceptance check 9: a booking for tomorrow offers only "contact support"', async ({
  page,
  customer,
}) => {
  const booking = await createBooking(customer, await createSite(customer), getDate(1));

  await openApp(page, customer, `/bookings/${booking.id}`);

  await expect(page.getByRole('button', { name: 'Contact support' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Cancel|Reschedule/ })).toHaveCount(0);
});

test('a customer with one site books in at most 8 taps from Home', async ({ page, customer }) => {
  await createSite(customer);
  await openApp(page, customer);
  const getTapCount = await startCountingTaps(page);

  await pressControl(page, 'Book service');
  await continueToScheduleStep(page);
  await pressControl(page, /Afternoon/, 'radio');
  await continueToReviewStep(page);
  await confirmBooking(page);

  await expect(page.getByText('Your booking is confirmed')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(8);
});

test('an organisation imports 60 sites, books them in at most 12 taps and opens an invoice', async ({
  page,
  admin,
  customer,
  provider,
}) => {
  await openApp(page, customer);
  await importSites(page, 60);
  await expect(getVisibleText(page, '60 sites are due')).toBeVisible();

  const getTapCount = await startCountingTaps(page);
  await pressControl(page, 'Book all due');
  await continueToScheduleStep(page);
  await continueToReviewStep(page);
  await confirmBooking(page);
  await expect(page.getByText('All 60 sites booked')).toBeVisible();
  await expect(page.getByText('The total is ₹1,77,000')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(12);

  const { items: bookings } = await customer.fetchJson('GET', '/bookings?period=upcoming');
  await completeBooking(provider, await assignBooking(admin, bookings[0], provider));
  await pressControl(page, 'View bookings');
  await pressControl(page, 'Past', 'radio');
  await pressControl(page, /School \d+.*Completed/);
  await pressControl(page, 'Invoice');

  await expect(getVisibleText(page, /^CH\/\d\d-\d\d\/\d{6}$/)).toBeVisible();
  await expect(getVisibleText(page, 'Total₹2,950.00')).toBeVisible();
});

test.describe('with the phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the picked date is the same in the request, the detail and the list', async ({
    page,
    customer,
  }) => {
    const date = getDate(10);
    const dayAndMonth = `${Number(date.slice(8))}\\s?${formatDayLabel(date).split(' ')[2].slice(0, 3)}`;
    await openScheduleStep(page, customer);
    await pressControl(page, 'Pick a date');
    await page.getByRole('textbox', { name: 'Pick a date' }).fill(date);
    await pressControl(page, 'Done');
    await pressControl(page, 'Continue');
    const request = page.waitForRequest(
      (sent) => sent.method() === 'POST' && /bookings$/.test(sent.url()),
    );

    await confirmBooking(page);

    expect((await request).postDataJSON().date).toBe(date);
    await expect(getVisibleText(page, new RegExp(`Home rooftop · .*${dayAndMonth}`))).toBeVisible();
    await openBookingsTab(page);
    await expect(page.getByRole('button', { name: new RegExp(`^${dayAndMonth}`) })).toBeVisible();
  });
});
