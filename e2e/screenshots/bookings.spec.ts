import { randomUUID } from 'node:crypto';

import { createAccount, createBooking, createSite, getDate } from '../support/api';
import { pressControl } from '../support/app';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const account = 'customer@example.com';
const createNewCustomer = ({ apiUrl }) => createAccount(apiUrl);

/** Returns the `path` option for the account's first booking that satisfies `predicate`. */
function findBookingPath(predicate, suffix = '') {
  return async (customer) => {
    const { items } = await customer.fetchJson('GET', '/bookings?limit=100');
    return `/bookings/${items.find(predicate).id}${suffix}`;
  };
}

const hasStatus = (expectedStatus) => (booking) => booking.status === expectedStatus;
const assignedPath = findBookingPath(hasStatus('assigned'));
const completedPath = findBookingPath(hasStatus('completed'));

defineScreenshots('bookings', { account, path: '/bookings', variants: DATA_VARIANTS });

defineScreenshots('bookings-past', {
  account,
  path: '/bookings',
  arrange: (page, t) => pressControl(page, t('bookings.list.past.label'), 'radio'),
  variants: ['small'],
});

defineScreenshots('bookings-empty', { account: createNewCustomer, path: '/bookings' });

defineScreenshots('bookings-empty-filter', {
  account,
  path: '/bookings',
  arrange: async (page, t) => {
    await pressControl(page, t('bookings.list.allSites'));
    await pressControl(page, /Shop roof/, 'radio');
  },
});

defineScreenshots('bookings-site-filter', {
  account: 'schools@example.com',
  path: '/bookings',
  arrange: (page, t) => pressControl(page, t('bookings.list.allSites')),
});

defineScreenshots('bookings-export', {
  account: 'schools@example.com',
  path: '/bookings',
  arrange: (page, t) => pressControl(page, t('bookings.export.title')),
  variants: ['small', 'hindi'],
});

defineScreenshots('booking-assigned', { account, path: assignedPath, variants: DATA_VARIANTS });

defineScreenshots('booking-confirmed-tomorrow', {
  account: createNewCustomer,
  path: async (customer) => {
    const booking = await createBooking(customer, await createSite(customer), getDate(1));
    return `/bookings/${booking.id}?justConfirmed=true`;
  },
  variants: ['small', 'hindi'],
});

defineScreenshots('booking-in-progress', {
  account: 'schools@example.com',
  path: findBookingPath(hasStatus('in_progress')),
});

defineScreenshots('booking-missed', {
  account: 'schools@example.com',
  path: findBookingPath(({ status, date }) => status === 'assigned' && date < getDate(0)),
});

defineScreenshots('booking-cancelled', { account, path: findBookingPath(hasStatus('cancelled')) });

defineScreenshots('booking-completed', {
  account,
  path: completedPath,
  variants: ['small', 'hindi', 'tall'],
});

defineScreenshots('booking-rated', {
  account,
  path: findBookingPath(
    ({ status, siteName }) => status === 'completed' && siteName === 'Shop roof',
  ),
  variants: ['tall'],
});

defineScreenshots('booking-slider-dragged', {
  account,
  path: completedPath,
  arrange: async (page) => {
    const { x, y, width, height } = await page.getByRole('slider').boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 5, y + height / 2, { steps: 8 });
    await page.mouse.up();
  },
});

defineScreenshots('booking-photo', {
  account,
  path: completedPath,
  arrange: (page, t) => pressControl(page, t('bookings.report.afterPhoto', { position: 1 })),
});

defineScreenshots('booking-rating', {
  account,
  path: completedPath,
  arrange: async (page, t) => {
    await pressControl(page, t('bookings.rating.action'));
    await pressControl(page, t('bookings.rating.stars', { count: 4 }), 'radio');
  },
  variants: ['small', 'hindi'],
});

defineScreenshots('booking-cancel', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressControl(page, t('bookings.cancel.action')),
  variants: ['small', 'hindi'],
});

defineScreenshots('booking-reschedule', {
  account,
  path: findBookingPath(hasStatus('requested'), '/reschedule'),
  variants: DATA_VARIANTS,
});

defineScreenshots('booking-reschedule-unavailable', {
  account,
  path: findBookingPath(hasStatus('completed'), '/reschedule'),
});

defineScreenshots('booking-not-found', { account, path: `/bookings/${randomUUID()}` });
