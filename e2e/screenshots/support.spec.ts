import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/api';
import { chooseFile, fillField, pressControl } from '../support/app';
import { expect } from '../support/fixtures';
import { EMPTY_PAGE, refuseRequest, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

const CUSTOMER = 'customer@example.com';
const ADMIN = 'admin@example.com';

const createCustomer = ({ apiUrl }) => createAccount(apiUrl);

function findTicketPath(listPath) {
  return async (account) => `/tickets/${(await account.fetchJson('GET', listPath)).items[0].id}`;
}

defineScreenshots('support', { account: CUSTOMER, path: '/support', variants: DATA_VARIANTS });

defineScreenshots('support-empty', { account: createCustomer, path: '/support' });

defineScreenshots('support-provider', { account: 'provider@example.com', path: '/tickets' });

defineScreenshots('ticket-new', {
  account: CUSTOMER,
  path: async (account) => {
    const { items } = await account.fetchJson('GET', '/bookings');
    return `/tickets/new?bookingId=${items[0].id}`;
  },
  arrange: async (page, t) => {
    await pressControl(page, t('support.photos.add'));
    await chooseFile(page, t('common.photos.choose'));
    await pressControl(page, t('support.form.submit'));
  },
  variants: FORM_VARIANTS,
});

defineScreenshots('ticket-new-booking-sheet', {
  account: CUSTOMER,
  path: '/tickets/new',
  arrange: (page, t) => pressControl(page, t('support.form.chooseBooking')),
});

defineScreenshots('ticket', {
  account: CUSTOMER,
  path: findTicketPath('/tickets'),
  variants: DATA_VARIANTS,
});

defineScreenshots('ticket-not-found', { account: CUSTOMER, path: `/tickets/${randomUUID()}` });

defineScreenshots('ticket-close-sheet', {
  account: CUSTOMER,
  path: findTicketPath('/tickets'),
  arrange: (page, t) => pressControl(page, t('support.close.action')),
});

defineScreenshots('inbox', { account: ADMIN, path: '/inbox', variants: DATA_VARIANTS });

defineScreenshots('inbox-ticket-open', {
  account: ADMIN,
  path: findTicketPath('/admin/tickets?status=open'),
  variants: ['small'],
});

defineScreenshots('inbox-empty', {
  account: ADMIN,
  path: '/inbox',
  arrange: replaceResponse('/admin/tickets', EMPTY_PAGE),
});

defineScreenshots('inbox-ticket-closed', {
  account: ADMIN,
  path: findTicketPath('/admin/tickets?status=closed'),
});

defineScreenshots('assistant', { account: CUSTOMER, path: '/assistant', variants: DATA_VARIANTS });

defineScreenshots('assistant-empty', {
  account: createCustomer,
  path: '/assistant',
  variants: ['small', 'hindi'],
});

defineScreenshots('assistant-answering', {
  account: CUSTOMER,
  path: '/assistant',
  arrange: async (page, t) => {
    await page.route('**/assistant', () => undefined);
    await fillField(page, t('assistant.placeholder'), 'Does rain clean the panels?');
    await pressControl(page, t('support.composer.send'));
    await page.getByText(t('assistant.answering')).waitFor();
  },
  variants: ['hindi'],
});

defineScreenshots('assistant-unavailable', {
  account: CUSTOMER,
  path: '/assistant',
  arrange: async (page, t) => {
    const json = { code: 'assistant_unavailable', message: t('assistant.unavailable') };
    await refuseRequest(page, '**/assistant', 503, json);
    await fillField(page, t('assistant.placeholder'), 'Does rain clean the panels?');
    await pressControl(page, t('support.composer.send'));
    await expect(page.getByRole('alert')).toBeVisible();
  },
  variants: ['small', 'hindi'],
});
