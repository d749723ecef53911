import { createAccount, createSite } from '../support/api';
import { chooseFile, pressControl } from '../support/app';
import { DATA_VARIANTS, defineScreenshots, FORM_VARIANTS } from '../support/screenshots';
import { buildSitesFile } from '../support/siteImport';

const HOMEOWNER = 'customer@example.com';
const ORGANISATION = 'schools@example.com';

async function findSiteId(account, search) {
  return (await account.fetchJson('GET', `/sites?search=${search}`)).items[0].id;
}

const getHomeSitePath = async (account) => `/sites/${await findSiteId(account, 'Home')}`;

async function createCustomerWithLargeSite({ apiUrl }) {
  const customer = await createAccount(apiUrl);
  await createSite(customer, {
    name: 'Sri Venkateshwara Spinning Mills, unit 2, north loading shed',
    type: 'industrial',
    capacityKw: 9999.5,
    panelCount: 24_000,
    gstin: '29AAPFU0939F1ZR',
  });
  return customer;
}

defineScreenshots('sites', { account: ORGANISATION, path: '/sites', variants: DATA_VARIANTS });

defineScreenshots('sites-empty', {
  account: ({ apiUrl }) => createAccount(apiUrl),
  path: '/sites',
});

defineScreenshots('sites-one', { account: createCustomerWithLargeSite, path: '/sites' });

defineScreenshots('sites-no-matches', { account: HOMEOWNER, path: '/sites?filter=overdue' });

defineScreenshots('sites-sort', {
  account: ORGANISATION,
  path: '/sites?filter=overdue',
  arrange: (page, t) => pressControl(page, t('sites.sort.current', { order: t('sites.sort.due') })),
});

defineScreenshots('site', {
  account: HOMEOWNER,
  path: getHomeSitePath,
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('site-new', {
  account: createCustomerWithLargeSite,
  path: async (account) => `/sites/${await findSiteId(account, 'Mills')}`,
  variants: ['small'],
});

defineScreenshots('site-not-found', {
  account: HOMEOWNER,
  path: '/sites/00000000-0000-4000-8000-000000000000',
});

defineScreenshots('site-delete-refused', {
  account: HOMEOWNER,
  path: getHomeSitePath,
  arrange: async (page, t) => {
    await pressControl(page, t('sites.delete.action'));
    await pressControl(page, t('sites.delete.action'));
    await page.getByRole('alert').waitFor();
  },
});

defineScreenshots('site-editor', {
  account: HOMEOWNER,
  path: '/sites/edit',
  variants: [...FORM_VARIANTS, 'tall'],
});

defineScreenshots('site-editor-saved', {
  account: HOMEOWNER,
  path: async (account) => `/sites/edit?siteId=${await findSiteId(account, 'Home')}`,
  variants: ['tall', 'loading', 'failed'],
});

defineScreenshots('site-editor-invalid', {
  account: HOMEOWNER,
  path: '/sites/edit',
  arrange: (page, t) => pressControl(page, t('sites.editor.save')),
});

defineScreenshots('site-editor-location-denied', {
  account: HOMEOWNER,
  path: '/sites/edit',
  arrange: async (page, t) => {
    await page.context().grantPermissions([]);
    await pressControl(page, t('sites.location.request'));
    await page.getByText(t('common.openSettings')).scrollIntoViewIfNeeded();
  },
});

function defineImportScreenshots(name, file, expectedKey, variants) {
  defineScreenshots(name, {
    account: HOMEOWNER,
    path: '/sites/import',
    arrange: async (page, t) => {
      await chooseFile(page, t('sites.import.choose'), file);
      await (expectedKey ? page.getByText(t(expectedKey)) : page.getByRole('alert')).waitFor();
    },
    variants,
  });
}

defineScreenshots('site-import', {
  account: HOMEOWNER,
  path: '/sites/import',
  variants: FORM_VARIANTS,
});

defineImportScreenshots(
  'site-import-preview',
  buildSitesFile(60, [
    'Hostel,Dormitory,12,22,RCC,4 Hill Road,56001',
    'Home rooftop,Residential,5.5,10,RCC,"12 Lake Road, Bengaluru",560001',
  ]),
  'sites.import.notSaved',
  [...FORM_VARIANTS, 'tall'],
);

defineImportScreenshots('site-import-refused', buildSitesFile(0));
