import { createAccount, createSite } from '../support/api';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

defineScreenshots('home', { account: 'customer@example.com', variants: DATA_VARIANTS });

defineScreenshots('home-no-sites', {
  account: ({ apiUrl }) => createAccount(apiUrl),
  variants: ['small', 'hindi'],
});

defineScreenshots('home-no-booking', {
  account: async ({ apiUrl }) => {
    const customer = await createAccount(apiUrl);
    await createSite(customer);
    return customer;
  },
  variants: ['small', 'hindi'],
});

defineScreenshots('home-many-sites', {
  account: 'schools@example.com',
  variants: ['small', 'hindi', 'tall'],
});
