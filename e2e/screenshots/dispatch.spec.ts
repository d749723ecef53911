import { createAccount, createBooking, createSite, getDate } from '../support/api';
import { pressControl } from '../support/app';
import { EMPTY_PAGE, refuseRequest, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const account = 'admin@example.com';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function listQueue(admin, view) {
  return (await admin.fetchJson('GET', `/admin/queue?view=${view}&limit=100`)).items;
}

function findBookingPath(view, isMatch) {
  return async (admin) => `/queue/${(await listQueue(admin, view)).find(isMatch).id}`;
}

function findEscalatedPath(kind) {
  return findBookingPath('attention', ({ escalations }) => escalations.includes(kind));
}

function findProviderPath(name) {
  return async (admin) => {
    const { items } = await admin.fetchJson('GET', `/admin/providers?search=${name}`);
    return `/providers/${items[0].userId}`;
  };
}

async function openAssignSheet(page, t) {
  await page
    .getByRole('button')
    .filter({ hasText: t('queue.assign.action') })
    .first()
    .click();
}

async function selectTwoBookings(page) {
  const checkboxes = page.getByRole('checkbox', { disabled: false });
  await checkboxes.nth(0).click();
  await checkboxes.nth(1).click();
}

async function openBatchSheet(page, t) {
  await selectTwoBookings(page);
  await pressControl(page, t('queue.batch.confirm', { count: 2 }));
}

/** Kiran Solar Works covers only the first of the two pincodes. */
async function createBatchBookings({ apiUrl, admin }) {
  const customer = await createAccount(apiUrl, { name: 'Lakshmi Pillai' });
  for (const pincode of ['560001', '560034']) {
    await createBooking(customer, await createSite(customer, { pincode }), getDate(30));
  }
  return admin;
}

defineScreenshots('queue', { account, path: '/queue', variants: [...DATA_VARIANTS, 'tall'] });

defineScreenshots('queue-empty', {
  account,
  path: '/queue',
  arrange: replaceResponse('/admin/queue', EMPTY_PAGE),
});

defineScreenshots('queue-attention', {
  account,
  path: '/queue',
  arrange: (page, t) => pressControl(page, t('queue.views.attention.label'), 'radio'),
  variants: ['small', 'hindi'],
});

defineScreenshots('queue-no-match', {
  account,
  path: '/queue',
  arrange: async (page, t) => {
    await page.getByRole('searchbox').fill('999999');
    await page.getByText(t('queue.noMatch.title')).waitFor();
  },
});

defineScreenshots('queue-assign', {
  account,
  path: '/queue',
  arrange: openAssignSheet,
  variants: ['small', 'hindi', 'offline'],
});

defineScreenshots('queue-selection', {
  account,
  path: '/queue',
  arrange: selectTwoBookings,
  variants: ['small', 'hindi', 'offline'],
});

defineScreenshots('queue-batch', {
  account,
  path: '/queue',
  arrange: openBatchSheet,
  variants: ['small', 'hindi'],
});

defineScreenshots('queue-batch-results', {
  account: createBatchBookings,
  path: '/queue',
  arrange: async (page, t) => {
    await page.getByRole('searchbox').fill('Lakshmi Pillai');
    await page.getByText('Vidya Public Schools').first().waitFor({ state: 'detached' });
    await openBatchSheet(page, t);
    await page.getByRole('radio', { name: 'Kiran Solar Works' }).click();
    await pressControl(page, t('queue.batch.confirm', { count: 2 }));
    await page.getByRole('button', { name: t('common.done') }).waitFor();
  },
});

defineScreenshots('admin-booking', {
  account,
  path: findEscalatedPath('incident'),
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('admin-booking-completed', {
  account,
  path: findEscalatedPath('low_rating'),
  variants: ['tall'],
});

defineScreenshots('admin-booking-no-show', { account, path: findEscalatedPath('not_started') });

defineScreenshots('admin-booking-no-coverage', {
  account,
  path: findBookingPath('to_assign', ({ hasCoverage }) => !hasCoverage),
});

defineScreenshots('admin-booking-resolve', {
  account,
  path: findEscalatedPath('incident'),
  arrange: (page, t) => pressControl(page, t('queue.resolve.action')),
  variants: ['small', 'hindi'],
});

defineScreenshots('admin-booking-revert', {
  account,
  path: findBookingPath('today', ({ status }) => status === 'in_progress'),
  arrange: (page, t) => pressControl(page, t('queue.revert.action')),
  variants: ['hindi'],
});

defineScreenshots('admin-booking-refused', {
  account,
  path: findBookingPath('to_assign', ({ hasCoverage }) => hasCoverage),
  arrange: async (page, t) => {
    const message = 'Another admin has just assigned this booking to Sunline Services.';
    await refuseRequest(page, '**/assign', 409, { code: 'booking_already_assigned', message });
    await openAssignSheet(page, t);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Assign/ })
      .click();
    await page.getByText(message).waitFor();
  },
});

defineScreenshots('admin-booking-not-found', { account, path: `/queue/${UNKNOWN_ID}` });

defineScreenshots('providers', { account, path: '/providers', variants: DATA_VARIANTS });

defineScreenshots('providers-empty', {
  account,
  path: '/providers',
  arrange: replaceResponse('/admin/providers', EMPTY_PAGE),
});

defineScreenshots('providers-verified', {
  account,
  path: '/providers',
  arrange: (page, t) =>
    page.getByRole('radio', { name: t('providers.views.verified.label') }).click(),
  variants: ['small', 'hindi'],
});

defineScreenshots('providers-no-match', {
  account,
  path: '/providers',
  arrange: async (page, t) => {
    await page.getByRole('searchbox').fill('999999');
    await page.getByText(t('providers.noMatch.title')).waitFor();
  },
});

defineScreenshots('provider-applicant', {
  account,
  path: findProviderPath('Deccan'),
  variants: DATA_VARIANTS,
});

defineScreenshots('provider-reject-invalid', {
  account,
  path: findProviderPath('Deccan'),
  arrange: async (page, t) => {
    await pressControl(page, t('providers.decisions.reject.action'));
    await page.getByRole('dialog').waitFor();
    await pressControl(page, t('providers.decisions.reject.action'));
  },
});

defineScreenshots('provider-change', {
  account,
  path: findProviderPath('Kiran'),
  variants: ['tall', 'small', 'hindi'],
});

defineScreenshots('provider-revoke', {
  account,
  path: findProviderPath('Sunline'),
  arrange: (page, t) => pressControl(page, t('providers.decisions.revoke.action')),
  variants: ['small', 'hindi'],
});

defineScreenshots('provider-not-found', { account, path: `/providers/${UNKNOWN_ID}` });
