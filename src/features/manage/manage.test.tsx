import { act, screen } from '@testing-library/react-native';

import { invalidateTopics } from '@/lib/queryCache';
import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const TEMPLATE = {
  name: 'Panel cleaning',
  nameHi: null,
  kind: 'cleaning',
  sac: '998539',
  inclusions: ['Soft-water wash'],
  inclusionsHi: null,
  scope: 'Glass and frames.',
  scopeHi: null,
  checklist: ['Panels are cool'],
  checklistHi: null,
};
const SERVICE = { ...TEMPLATE, id: 'service-1', basePrice: 500, perKwPrice: 100, active: true };
const BUSINESS = {
  legalName: 'Chamak Solar Care',
  address: '4 Residency Road',
  state: 'Karnataka',
  gstin: '29AAPFU0939F1ZR',
  signatory: 'Kavya Nair',
  phone: '1800 123 4567',
  email: 'help@example.com',
  accountsEmail: 'accounts@example.com',
  upiId: null,
};
const WEEKS = [
  { startDate: '2026-12-28', bookingCount: 40, completedCount: 38, revenue: 1234567 },
  { startDate: '2027-01-04', bookingCount: 12, completedCount: 5, revenue: 5500 },
];

const renderAsAdmin = (path) => renderApp({ path, user: { role: 'admin' } });

beforeEach(() => {
  mockRoute('GET /admin/overview', { weeks: WEEKS });
  mockRoute('GET /admin/services', buildPage([SERVICE]));
  mockRoute('GET /admin/service-templates', buildPage([TEMPLATE]));
});

describe('Manage tab', () => {
  it('shows the set-up progress on day one', async () => {
    mockRoute('GET /admin/setup', {
      hasBusiness: true,
      activeServiceKinds: [],
      hasProvider: false,
      isComplete: false,
    });

    await renderAsAdmin('manage');

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('gives each bar of the chart its figures as a label', async () => {
    await renderAsAdmin('manage');

    const name = '28 Dec – 3 Jan. Bookings: 40. Revenue: ₹12,34,567.';
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  it('shows the revenue of the previous week', async () => {
    await renderAsAdmin('manage');

    await pressControl('Previous week');

    expect(screen.getByText('₹12,34,567')).toBeOnTheScreen();
  });
});

describe('service editor', () => {
  it('shows the server’s quote for the typed prices', async () => {
    mockRoute('GET /admin/example-quote', ({ query }) => [
      200,
      {
        basePrice: 700,
        perKwPrice: 100,
        billedKw: 3,
        subtotal: 1000,
        gst: 180,
        total: query.basePrice === '700' ? 1180 : 944,
      },
    ]);
    await renderAsAdmin('manage/services/edit?serviceId=service-1');

    await fillField('Base price', '700');

    expect(await screen.findByText('₹1,180')).toBeOnTheScreen();
  });

  it('sends each non-blank line as one inclusion', async () => {
    const update = mockRoute('PUT /admin/services/service-1', SERVICE);
    await renderAsAdmin('manage/services/edit?serviceId=service-1');
    await fillField('What is included', ' Wash \n\nPhotos\n');

    await pressControl('Save');

    expect(update.mock.calls[0][0].body.inclusions).toEqual(['Wash', 'Photos']);
  });

  it('applies a refetched price without losing a typed one', async () => {
    await renderAsAdmin('manage/services/edit?serviceId=service-1');
    await fillField('Base price', '700');
    mockRoute('GET /admin/services', buildPage([{ ...SERVICE, basePrice: 600, perKwPrice: 120 }]));

    await act(async () => invalidateTopics(['services']));

    expect(await screen.findByDisplayValue('120')).toBeOnTheScreen();
    expect(screen.getByLabelText('Base price')).toHaveDisplayValue('700');
  });

  it('requires the prices of a template', async () => {
    await renderAsAdmin('manage/services/edit?kind=cleaning');

    await pressControl('Save');

    expect(await screen.findAllByText('Enter a whole number from 0 to 10,00,000.')).toHaveLength(2);
  });
});

it('shows a refused GSTIN beside its field', async () => {
  const message = 'The last character of this GSTIN does not match the rest.';
  mockRoute('GET /admin/business', { business: BUSINESS });
  mockRefusal('PUT /admin/business', 422, {
    code: 'validation_failed',
    message,
    fields: { gstin: message },
  });
  await renderAsAdmin('manage/business');

  await pressControl('Save');

  expect(screen.getByLabelText('GSTIN')).toHaveProp('accessibilityHint', message);
});

it('saves a changed slot time', async () => {
  const save = mockRoute('PUT /admin/slot-hours', {});
  await renderAsAdmin('manage/slot-hours');
  await pressControl('Morning starts: 7 am');
  await pressControl('6:30 am', 'radio');

  await pressControl('Save');

  expect(save.mock.calls[0][0].body.morningStart).toBe('06:30:00');
});

it('purges an account early after a confirmation', async () => {
  const request = {
    userId: 'user-2',
    email: 'deepak@example.com',
    role: 'customer',
    requestedAt: '2027-01-05T04:30:00Z',
    purgeDate: '2027-01-30',
  };
  mockRoute('GET /admin/deletions', buildPage([request]));
  const purge = mockRoute('POST /admin/deletions/user-2/purge', () => [204]);
  await renderAsAdmin('manage/deletions');
  await pressControl('Erase now: deepak@example.com');

  await pressControl('Erase for good');

  expect(purge).toHaveBeenCalledTimes(1);
});
