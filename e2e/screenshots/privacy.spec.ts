import { pressControl } from '../support/app';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const account = 'customer@example.com';

defineScreenshots('privacy-notice', {
  account,
  path: '/privacy',
  variants: ['small', 'hindi', 'tall'],
});

defineScreenshots('privacy-delete', { account, path: '/profile/delete', variants: DATA_VARIANTS });

defineScreenshots('privacy-delete-provider', {
  account: 'provider@example.com',
  path: '/profile/delete',
});

defineScreenshots('privacy-delete-last-admin', {
  account: 'admin@example.com',
  path: '/profile/delete',
});

defineScreenshots('privacy-delete-confirm', {
  account,
  path: '/profile/delete',
  arrange: (page, t) => pressControl(page, t('privacy.deletion.title')),
  variants: ['hindi'],
});
