import { createAccount, createBooking, createSite, getDate } from '../support/api';
import { pressControl } from '../support/app';
import { EMPTY_PAGE, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

const account = 'customer@example.com';
const createNewCustomer = ({ apiUrl }) => createAccount(apiUrl);

async function getHomeSitePath(customer) {
  const { items } = await customer.fetchJson('GET', '/sites?search=Home');
  return `/book?siteId=${items[0].id}`;
}

async function createLargestSitePath(customer) {
  const name = 'Sri Venkateshwara Textile Mills spinning unit 2, north sheds';
  return `/book?siteId=${(await createSite(customer, { name, capacityKw: 10_000 })).id}`;
}

async function chooseThirdDay(page, t) {
  await pressControl(page, t('common.continue'));
  await page.getByRole('button', { name: t('common.pickDate') }).waitFor();
  await page.getByRole('radio').nth(2).click();
}

async function agreeToScope(page, t) {
  await chooseThirdDay(page, t);
  await pressControl(page, t('common.continue'));
  await page.getByRole('checkbox').click();
}

defineScreenshots('book-1-site', { account, path: '/book', variants: DATA_VARIANTS });

defineScreenshots('book-1-no-sites', { account: createNewCustomer, path: '/book' });

defineScreenshots('book-2-service', { account, path: getHomeSitePath, variants: DATA_VARIANTS });

defineScreenshots('book-2-no-services', {
  account,
  path: getHomeSitePath,
  arrange: replaceResponse('/quotes', EMPTY_PAGE),
});

defineScreenshots('book-2-largest-site', {
  account: createNewCustomer,
  path: createLargestSitePath,
  variants: ['small'],
});

defineScreenshots('book-3-schedule', {
  account,
  path: getHomeSitePath,
  arrange: chooseThirdDay,
  variants: FORM_VARIANTS,
});

defineScreenshots('book-4-review', {
  account,
  path: getHomeSitePath,
  arrange: agreeToScope,
  variants: FORM_VARIANTS,
});

defineScreenshots('book-4-largest-site', {
  account: createNewCustomer,
  path: createLargestSitePath,
  arrange: async (page, t) => {
    await chooseThirdDay(page, t);
    await pressControl(page, t('common.continue'));
  },
  variants: ['small'],
});

defineScreenshots('book-4-confirming', {
  account,
  path: getHomeSitePath,
  arrange: async (page, t) => {
    await agreeToScope(page, t);
    await page.route('**/bookings', () => undefined);
    await pressControl(page, t('bookingFlow.review.confirm'));
  },
});

defineScreenshots('book-4-slot-taken', {
  account: createNewCustomer,
  path: async (customer) => {
    const { siteId } = await createBooking(customer, await createSite(customer), getDate(3));
    return `/book?siteId=${siteId}`;
  },
  arrange: async (page, t) => {
    await agreeToScope(page, t);
    await pressControl(page, t('bookingFlow.review.confirm'));
    await page.getByRole('alert').waitFor();
  },
});

const allDue = { account: 'schools@example.com', path: '/book?allDue=true' };

async function continueToServiceStep(page, t) {
  await pressControl(page, t('common.continue'));
  await page.getByText(t('bookingFlow.service.withGst')).first().waitFor();
}

async function reviewBatch(page, t) {
  await continueToServiceStep(page, t);
  await agreeToScope(page, t);
}

defineScreenshots('book-batch-1-sites', { ...allDue, variants: ['small', 'hindi'] });

defineScreenshots('book-batch-3-schedule', {
  ...allDue,
  arrange: async (page, t) => {
    await continueToServiceStep(page, t);
    await chooseThirdDay(page, t);
  },
  variants: ['small', 'hindi', 'tall'],
});

defineScreenshots('book-batch-4-review', {
  ...allDue,
  arrange: reviewBatch,
  variants: ['small', 'hindi'],
});

defineScreenshots('book-batch-4-prices', {
  ...allDue,
  arrange: async (page, t) => {
    await reviewBatch(page, t);
    await pressControl(page, t('bookingFlow.review.bySite'));
  },
});

function createCampuses(customer) {
  const names = ['East campus', 'North campus', 'West campus'];
  return Promise.all(names.map((name) => createSite(customer, { name })));
}

async function confirmAllSites(page, t) {
  await pressControl(page, t('bookingFlow.site.selectAll'));
  await reviewBatch(page, t);
  await pressControl(page, t('bookingFlow.review.confirm'));
}

defineScreenshots('book-batch-outcome', {
  account: createNewCustomer,
  path: async (customer) => {
    const sites = await createCampuses(customer);
    await createBooking(customer, sites[1], getDate(3));
    return '/book';
  },
  arrange: async (page, t) => {
    await confirmAllSites(page, t);
    await page.getByText(t('bookingFlow.outcome.refused')).waitFor();
  },
  variants: ['small', 'hindi'],
});

defineScreenshots('book-batch-complete', {
  account: createNewCustomer,
  path: async (customer) => {
    await createCampuses(customer);
    return '/book';
  },
  arrange: async (page, t) => {
    await confirmAllSites(page, t);
    await page.getByText(t('bookingFlow.outcome.all', { siteCount: 3 })).waitFor();
  },
  variants: ['small', 'hindi'],
});
