import { pressControl } from '../support/app';
import { EMPTY_PAGE, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const account = 'admin@example.com';

defineScreenshots('manage', { account, path: '/manage', variants: [...DATA_VARIANTS, 'tall'] });

defineScreenshots('manage-day-one', {
  account,
  path: '/manage',
  arrange: replaceResponse('/admin/setup', {
    hasBusiness: true,
    activeServiceKinds: [],
    hasProvider: false,
    isComplete: false,
  }),
  variants: ['small', 'hindi'],
});

const LIST_SCREENS = [
  { name: 'catalogue', path: '/manage/services', apiPath: '/admin/services' },
  { name: 'coverage', path: '/manage/coverage', apiPath: '/admin/coverage-gaps' },
  { name: 'deletions', path: '/manage/deletions', apiPath: '/admin/deletions' },
];

for (const { name, path, apiPath } of LIST_SCREENS) {
  defineScreenshots(`manage-${name}`, { account, path, variants: DATA_VARIANTS });
  defineScreenshots(`manage-${name}-empty`, {
    account,
    path,
    arrange: replaceResponse(apiPath, EMPTY_PAGE),
  });
}

defineScreenshots('manage-catalogue-add', {
  account,
  path: '/manage/services',
  arrange: (page, t) => pressControl(page, t('manage.catalogue.add')),
});

defineScreenshots('manage-service', {
  account,
  path: async (admin) => {
    const { items } = await admin.fetchJson('GET', '/admin/services');
    return `/manage/services/edit?serviceId=${items[0].id}`;
  },
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('manage-service-invalid', {
  account,
  path: '/manage/services/edit?kind=inspection',
  arrange: (page, t) => pressControl(page, t('common.save')),
});

defineScreenshots('manage-service-not-found', {
  account,
  path: '/manage/services/edit?serviceId=absent',
});

defineScreenshots('manage-business', {
  account,
  path: '/manage/business',
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('manage-business-invalid', {
  account,
  path: '/manage/business',
  arrange: async (page, t) => {
    await replaceResponse('/admin/business', { business: null })(page);
    await pressControl(page, t('common.save'));
  },
});

defineScreenshots('manage-slot-hours', {
  account,
  path: '/manage/slot-hours',
  variants: DATA_VARIANTS,
});

defineScreenshots('manage-slot-hours-refused', {
  account,
  path: '/manage/slot-hours',
  arrange: async (page, t) => {
    await pressControl(page, 'Morning ends: 11 am');
    await pressControl(page, '6 am', 'radio');
    await pressControl(page, t('common.save'));
    await page.getByRole('alert').waitFor();
  },
});

defineScreenshots('manage-purge', {
  account,
  path: '/manage/deletions',
  arrange: (page, t) => pressControl(page, new RegExp(t('manage.deletions.purgeNow'))),
  variants: ['small', 'hindi'],
});
