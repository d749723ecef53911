import { createAccount, createBooking, createSite, getDate } from '../support/api';
import { fillField, getVisibleText, openApp, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';
import { startApiServer, startHttpServer } from '../support/servers';

const QUESTION = 'Can I wash the panels at noon?';

async function askQuestion(page, question) {
  await fillField(page, 'Ask about panel care', question);
  await pressControl(page, 'Send');
}

async function sendTicket(page, subject, message) {
  await fillField(page, 'Subject', subject);
  await fillField(page, 'Message', message);
  await pressControl(page, 'Send ticket');
  await expect(page.getByRole('heading', { name: subject })).toBeVisible();
}

async function openInboxTicket(browser, admin, subject) {
  const page = await browser.newPage();
  await openApp(page, admin, '/inbox');
  await page.getByRole('button', { name: subject }).click();
  return page;
}

const testWithStoppedModel = test.extend({
  stoppedModelApiUrl: [
    async ({}, use) => {
      const model = await startHttpServer();
      const api = await startApiServer({ empty: true, env: { ASSISTANT_URL: `${model.url}/v1` } });
      await model.stop();
      await use(api.url);
      await api.stop();
    },
    { timeout: 200_000 },
  ],
});

testWithStoppedModel(
  'acceptance check 11: with the assistant service stopped, a question offers a ticket',
  async ({ page, stoppedModelApiUrl }) => {
    await openApp(page, await createAccount(stoppedModelApiUrl), '/support');
    await pressControl(page, 'Ask the assistant');

    await askQuestion(page, QUESTION);

    await expect(page.getByText('Assistant unavailable, open a ticket?')).toBeVisible();
    await pressControl(page, 'Open a ticket');
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(QUESTION);
  },
);

test('an admin’s reply appears in the customer’s open thread', async ({
  page,
  browser,
  customer,
  admin,
}) => {
  await openApp(page, customer, '/support');
  await pressControl(page, /New ticket/);
  await sendTicket(page, 'Gate is locked', 'Please call before you come.');
  const adminPage = await openInboxTicket(browser, admin, 'Gate is locked');

  await fillField(adminPage, 'Write a reply', 'We will call at 7.');
  await pressControl(adminPage, 'Send');

  await expect(getVisibleText(page, 'We will call at 7.')).toBeVisible();
  await adminPage.close();
});

test('Talk to support turns the chat into a ticket', async ({ page, customer }) => {
  await openApp(page, customer, '/assistant');
  await askQuestion(page, QUESTION);

  await pressControl(page, 'Talk to support');
  await pressControl(page, 'Send ticket');

  await expect(page.getByRole('heading', { name: QUESTION })).toBeVisible();
  await expect(getVisibleText(page, /^Wash early in the morning/)).toBeVisible();
});

test('an admin cancels tomorrow’s booking from the customer’s ticket', async ({
  page,
  browser,
  customer,
  admin,
}) => {
  const booking = await createBooking(customer, await createSite(customer), getDate(1));
  await openApp(page, customer, `/bookings/${booking.id}`);
  await pressControl(page, 'Contact support');
  await sendTicket(page, 'Please cancel tomorrow', 'We are travelling.');
  const adminPage = await openInboxTicket(browser, admin, 'Please cancel tomorrow');

  await adminPage.getByRole('button', { name: booking.reference }).click();
  await pressControl(adminPage, 'Cancel booking');
  await pressControl(adminPage, 'The customer asked', 'radio');
  await pressControl(adminPage, 'Cancel booking');

  await page.getByRole('button', { name: booking.reference }).click();
  await expect(getVisibleText(page, 'Cancelled').first()).toBeVisible();
  await adminPage.close();
});
