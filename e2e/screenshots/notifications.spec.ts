import { createAccount, createBooking, createSite } from '../support/api';
import { fillField, pressControl } from '../support/app';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const createCustomer = ({ apiUrl }) => createAccount(apiUrl);

function setPermission(permission) {
  return async (page) => {
    await page.evaluate((value) => globalThis.devPush.setPermission(value), permission);
    await page.reload();
  };
}

defineScreenshots('notifications', {
  account: 'customer@example.com',
  path: '/notifications',
  arrange: setPermission('granted'),
  variants: DATA_VARIANTS,
});

defineScreenshots('notifications-provider', {
  account: 'provider@example.com',
  path: '/notifications',
  variants: ['hindi'],
});

defineScreenshots('notifications-admin-denied', {
  account: 'admin@example.com',
  path: '/notifications',
  arrange: setPermission('denied'),
  variants: ['hindi'],
});

defineScreenshots('notifications-empty', { account: createCustomer, path: '/notifications' });

defineScreenshots('notifications-prompt', {
  account: createCustomer,
  path: async (customer) => {
    const booking = await createBooking(customer, await createSite(customer));
    return `/bookings/${booking.id}?justConfirmed=true`;
  },
});

defineScreenshots('reminders', {
  account: 'schools@example.com',
  path: '/profile/reminders',
  variants: DATA_VARIANTS,
});

defineScreenshots('reminders-empty-denied', {
  account: createCustomer,
  path: '/profile/reminders',
  arrange: setPermission('denied'),
});

defineScreenshots('reminders-interval-invalid', {
  account: 'customer@example.com',
  path: '/profile/reminders',
  arrange: async (page, t) => {
    await page
      .getByRole('button', { name: /Home rooftop/ })
      .last()
      .click();
    await fillField(page, t('notifications.reminders.intervalLabel'), '7');
    await pressControl(page, t('common.save'));
  },
  variants: ['small', 'hindi'],
});
