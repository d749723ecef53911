import { randomUUID } from 'node:crypto';

import { pressControl } from '../support/app';
import { EMPTY_PAGE, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

async function findCompletedBookingId(account) {
  const { items } = await account.fetchJson('GET', '/bookings?status=completed');
  return items[0].id;
}

defineScreenshots('invoice', {
  account: 'schools@example.com',
  path: async (account) => `/bookings/${await findCompletedBookingId(account)}/invoice`,
  variants: DATA_VARIANTS,
});

defineScreenshots('invoice-not-found', {
  account: 'customer@example.com',
  path: `/bookings/${randomUUID()}/invoice`,
});

defineScreenshots('booking-share', {
  account: 'customer@example.com',
  path: async (account) => `/bookings/${await findCompletedBookingId(account)}`,
  arrange: (page, t) => pressControl(page, t('billing.share.title')),
  variants: FORM_VARIANTS,
});

defineScreenshots('job-cash', {
  account: 'provider@example.com',
  path: async (account) => `/jobs/${await findCompletedBookingId(account)}`,
  arrange: (page, t) => pressControl(page, t('billing.payment.recordCash')),
  variants: ['small', 'hindi'],
});

defineScreenshots('unpaid', {
  account: 'admin@example.com',
  path: '/manage/unpaid',
  variants: DATA_VARIANTS,
});

defineScreenshots('unpaid-empty', {
  account: 'admin@example.com',
  path: '/manage/unpaid',
  arrange: replaceResponse('/admin/unpaid-bookings', EMPTY_PAGE),
});

defineScreenshots('unpaid-no-match', {
  account: 'admin@example.com',
  path: '/manage/unpaid',
  arrange: async (page, t) => {
    await page.getByRole('searchbox').fill('BK-00000');
    await page.getByText(t('billing.unpaid.noMatchTitle')).waitFor();
  },
});

defineScreenshots('record-payment', {
  account: 'admin@example.com',
  path: '/manage/unpaid',
  arrange: (page, t) =>
    page
      .getByRole('button', { name: t('billing.payment.record') })
      .first()
      .click(),
  variants: FORM_VARIANTS,
});

defineScreenshots('invoice-register', {
  account: 'admin@example.com',
  path: '/manage',
  arrange: (page, t) => page.getByRole('button', { name: t('billing.register.title') }).click(),
  variants: FORM_VARIANTS,
});
