import { createAccount, createApplicant, createSite, signInAccount } from '../support/api';
import { fillField, getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test as baseTest } from '../support/fixtures';
import { startApiServer } from '../support/servers';

const test = baseTest.extend({
  emptyApiUrl: [
    async ({}, use) => {
      const server = await startApiServer({ empty: true });
      await use(server.url);
      await server.stop();
    },
    { timeout: 200_000 },
  ],
});

async function completeAdminOnboarding(page) {
  await fillField(page, 'Your name', 'Kavya Nair');
  await fillField(page, 'Mobile number', '9876500000');
  await pressControl(page, 'Get started');
}

async function saveBusinessDetails(page) {
  await pressControl(page, /Add your business details/);
  await fillField(page, 'Registered name', 'Surya Care Pvt Ltd');
  await fillField(page, 'Registered address', '4 Residency Road, Bengaluru 560025');
  await pressControl(page, 'State: Choose');
  await pressControl(page, 'Karnataka', 'radio');
  await fillField(page, 'GSTIN', '29aapfu0939f1zr');
  await fillField(page, 'Authorised signatory', 'Kavya Nair');
  await fillField(page, 'Helpline number', '1800 123 4567');
  await fillField(page, 'Support email', 'help@example.com');
  await fillField(page, 'Accounts email', 'accounts@example.com');
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, '1 of 3 done')).toBeVisible();
}

async function priceCleaning(page) {
  await pressControl(page, /Price your first service/);
  await pressControl(page, /Panel cleaning/);
  await fillField(page, 'Base price', '500');
  await fillField(page, 'Price per kW', '100');
  await expect(getVisibleText(page, '₹944')).toBeVisible();
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, '₹500 + ₹100 per kW')).toBeVisible();
  await pressControl(page, 'Back');
  await expect(getVisibleText(page, '2 of 3 done')).toBeVisible();
}

async function approveApplicant(page, applicant) {
  await pressControl(page, /Approve your first provider/);
  await pressControl(page, new RegExp(applicant.businessName));
  await pressControl(page, 'Approve');
  await pressControl(page, 'Approve');
  await expect(page.getByText('Provider approved')).toBeVisible();
}

async function bookCleaning(page) {
  await pressControl(page, 'Continue');
  await expect(page.getByRole('radio', { name: /Panel cleaning/ })).toBeChecked();
  await pressControl(page, 'Continue');
  await page
    .getByRole('radio', { name: /^\w+day, \d+/ })
    .nth(2)
    .click();
  await pressControl(page, 'Continue');
  await pressControl(page, /I agree to the service scope/, 'checkbox');
  await pressControl(page, 'Confirm');
}

test('an operator goes from an empty database to the first booking', async ({
  page,
  emptyApiUrl,
}) => {
  test.slow();
  const applicant = await createApplicant(emptyApiUrl);
  const customer = await createAccount(emptyApiUrl);
  await createSite(customer);
  await openApp(page, await signInAccount(emptyApiUrl, 'admin@example.com'));

  await completeAdminOnboarding(page);
  await pressControl(page, /Finish setting up Chamak/);
  await saveBusinessDetails(page);
  await priceCleaning(page);
  await approveApplicant(page, applicant);
  await openApp(page, customer, '/book');
  await bookCleaning(page);

  await expect(page.getByText('Your booking is confirmed')).toBeVisible();
  await expect(getVisibleText(page, '₹1,298').first()).toBeVisible();
});
