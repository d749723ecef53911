import { signInAccount } from '../support/api';
import { fillField, pressControl } from '../support/app';
import { defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

const signInNewAccount = ({ apiUrl }) => signInAccount(apiUrl, 'newcomer@example.com');

defineScreenshots('sign-in', { account: null, variants: FORM_VARIANTS });

defineScreenshots('sign-in-unreachable', {
  account: null,
  arrange: async (page, t) => {
    await page.route('**/auth/google', (route) => route.abort());
    await pressControl(page, t('auth.continueWithGoogle'));
    await pressControl(page, 'New account');
    await page.getByRole('alert').waitFor();
  },
  variants: ['small'],
});

defineScreenshots('role-choice', { account: signInNewAccount, variants: ['small', 'hindi'] });

defineScreenshots('contact-details', {
  account: signInNewAccount,
  arrange: (page, t) => pressControl(page, t('common.continue')),
  variants: FORM_VARIANTS,
});

defineScreenshots('contact-details-invalid', {
  account: signInNewAccount,
  arrange: async (page, t) => {
    await pressControl(page, t('common.continue'));
    await pressControl(page, t('auth.contact.finish'));
  },
});

defineScreenshots('profile', {
  account: 'customer@example.com',
  path: '/profile',
  variants: FORM_VARIANTS,
});

defineScreenshots('profile-provider', { account: 'provider@example.com', path: '/profile' });

defineScreenshots('profile-admin', { account: 'admin@example.com', path: '/profile' });

defineScreenshots('profile-language', {
  account: 'customer@example.com',
  path: '/profile',
  arrange: (page, t) => pressControl(page, new RegExp(t('common.language'))),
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

defineScreenshots('profile-edit-discard', {
  account: 'customer@example.com',
  path: '/profile/edit',
  arrange: async (page, t) => {
    await fillField(page, t('auth.name'), 'Riya Verma');
    await pressControl(page, t('common.back'));
  },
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
