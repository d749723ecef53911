import { signInAccount } from '../support/api';
import { pressControl } from '../support/app';
import { defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

const signInNewAccount = ({ apiUrl }) => signInAccount(apiUrl, 'newcomer@example.com');

defineScreenshots('sign-in', { account: null, variants: FORM_VARIANTS });

defineScreenshots('role-choice', { account: signInNewAccount, variants: ['small', 'hindi'] });

defineScreenshots('contact-details-invalid', {
  account: signInNewAccount,
  arrange: async (page, t) => {
    await pressControl(page, t('common.continue'));
    await pressControl(page, t('auth.contact.finish'));
  },
  variants: FORM_VARIANTS,
});

defineScreenshots('profile', {
  account: 'customer@example.com',
  path: '/profile',
  variants: FORM_VARIANTS,
});

defineScreenshots('profile-sign-out', {
  account: 'customer@example.com',
  path: '/profile',
  arrange: (page, t) => pressControl(page, t('profile.signOut')),
});

defineScreenshots('profile-edit', {
  account: 'schools@example.com',
  path: '/profile/edit',
  variants: FORM_VARIANTS,
});

defineScreenshots('profile-switch-role-refused', {
  account: 'customer@example.com',
  path: '/profile',
  arrange: async (page, t) => {
    await pressControl(page, new RegExp(t('profile.switchRole.provider.title')));
    await pressControl(page, t('profile.switchRole.confirm'));
    await page.getByRole('alert').waitFor();
  },
  variants: ['hindi'],
});
