import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { BOOKABLE_DATES, buildBooking, buildQuote } from '@test/factories/bookings';
import { buildSite } from '@test/factories/sites';
import { goOffline, pressControl, renderApp } from '@test/renderApp';

jest.mock('expo-haptics');

const SCOPE_BOX = /I agree to the service scope/;

beforeEach(() => {
  mockRoute('GET /sites', buildPage([buildSite()]));
  mockRoute('GET /sites/site-1', buildSite());
  mockRoute('GET /sites/site-1/quotes', buildPage([buildQuote()]));
  mockRoute('GET /booking-dates', buildPage(BOOKABLE_DATES));
  mockRoute('GET /bookings/booking-1', buildBooking());
});

async function openScheduleStep() {
  await renderApp({ path: 'book?siteId=site-1' });
  await pressControl('Continue');
}

async function openReviewStep() {
  await openScheduleStep();
  await pressControl('Thursday, 14 January', 'radio');
  await pressControl('Continue');
}

async function confirmBooking() {
  await openReviewStep();
  await pressControl(SCOPE_BOX, 'checkbox');
  await pressControl('Confirm');
}

it('offers to add a site when there is none', async () => {
  mockRoute('GET /sites', buildPage([]));

  await renderApp({ path: 'book' });

  expect(await screen.findByText('Add your first solar site')).toBeOnTheScreen();
});

it('opens the editor for another site from step 1', async () => {
  await renderApp({ path: 'book' });

  await pressControl('Add a site');

  expect(await screen.findByRole('button', { name: 'Save site' })).toBeOnTheScreen();
});

it('explains an empty catalogue', async () => {
  mockRoute('GET /sites/site-1/quotes', buildPage([]));

  await renderApp({ path: 'book?siteId=site-1' });

  expect(await screen.findByText('No services to book yet')).toBeOnTheScreen();
});

it('preselects the kind of service in the route', async () => {
  const inspection = buildQuote({}, { id: 'service-2', name: 'Health check', kind: 'inspection' });
  mockRoute('GET /sites/site-1/quotes', buildPage([buildQuote(), inspection]));

  await renderApp({ path: 'book?siteId=site-1&serviceKind=inspection' });

  expect(await screen.findByRole('radio', { name: /Health check/ })).toBeChecked();
});

it('warns that a visit tomorrow cannot be cancelled', async () => {
  await openScheduleStep();

  await pressControl('Monday, 11 January', 'radio');

  expect(screen.getByText(/A visit tomorrow cannot be cancelled/)).toBeOnTheScreen();
});

it('goes one step back, keeping the date, on the system’s back action', async () => {
  await openReviewStep();

  act(() => navigationRef.goBack());

  expect(screen.getByRole('radio', { name: 'Thursday, 14 January' })).toBeChecked();
});

it('opens the confirmed booking with a banner', async () => {
  mockRoute('POST /bookings', buildBooking());

  await confirmBooking();

  expect(await screen.findByText(/Your booking is confirmed/)).toBeOnTheScreen();
});

it('plays a haptic on confirmation', async () => {
  mockRoute('POST /bookings', buildBooking());

  await confirmBooking();

  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1));
});

it('announces the confirmation to a screen reader', async () => {
  mockRoute('POST /bookings', buildBooking());

  await confirmBooking();

  await screen.findByText(/Your booking is confirmed/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your booking is confirmed. Nothing to pay until after the visit.',
  );
});

it('sends the same id when a failed confirmation is repeated', async () => {
  const create = mockRefusal('POST /bookings', 500, { code: 'internal_error', message: 'Failed.' });
  await confirmBooking();
  await screen.findByText('Failed.');

  await pressControl('Confirm');

  await waitFor(() => expect(create).toHaveBeenCalledTimes(2));
  expect(create.mock.calls[1][0].body.id).toBe(create.mock.calls[0][0].body.id);
});

it('shows a changed quote with the scope box cleared', async () => {
  await openReviewStep();
  await pressControl(SCOPE_BOX, 'checkbox');
  mockRefusal('POST /bookings', 409, { code: 'quote_changed', message: 'The price has changed.' });
  mockRoute('GET /sites/site-1/quotes', buildPage([buildQuote({ total: 1770 })]));

  await pressControl('Confirm');

  expect(await screen.findAllByText('₹1,770')).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: SCOPE_BOX })).not.toBeChecked();
});

it('offers another time when the slot is taken', async () => {
  mockRefusal('POST /bookings', 409, { code: 'slot_taken', message: 'Already booked.' });
  await confirmBooking();

  await pressControl('Choose another time');

  expect(screen.getByText('When should we come?')).toBeOnTheScreen();
});

it('shows the offline message and disables Continue', async () => {
  await renderApp({ path: 'book' });
  await screen.findByRole('button', { name: 'Continue' });

  await goOffline();

  expect(screen.getByText(/Connect to the internet to book a service/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

describe('with several sites', () => {
  const shop = buildSite({ id: 'site-2', name: 'Shop roof' });
  const homeBooking = { id: 'booking-1', siteId: 'site-1', total: 1298 };

  beforeEach(() => {
    mockRoute('GET /sites', buildPage([buildSite(), shop]));
    const quote = buildQuote({ total: 2242, siteTotals: { 'site-1': 1298, 'site-2': 944 } });
    mockRoute('POST /bookings/batch/quotes', buildPage([quote]));
  });

  async function openBatchSchedule() {
    await renderApp({ path: 'book?allDue=true' });
    await pressControl('Continue');
    await screen.findByRole('radio', { name: /Panel cleaning/ });
    await pressControl('Continue');
    await pressControl('Tuesday, 12 January', 'radio');
  }

  async function confirmBatch() {
    await pressControl('Continue');
    await pressControl(SCOPE_BOX, 'checkbox');
    await pressControl('Confirm');
  }

  it('selects all sites, including those on later pages', async () => {
    mockRoute('GET /sites', ({ query }) => [
      200,
      query.cursor
        ? buildPage([buildSite({ id: 'site-3' })])
        : buildPage([buildSite(), shop], 'next'),
    ]);
    await renderApp({ path: 'book' });

    await pressControl('Select all');

    expect(await screen.findByText('3 sites')).toBeOnTheScreen();
  });

  it('sends each site with its own date and total', async () => {
    const create = mockRoute('POST /bookings/batch', { bookings: [homeBooking], refusals: [] });
    await openBatchSchedule();
    await pressControl(/Shop roof/);
    await pressControl('Select the last date');

    await confirmBatch();

    await waitFor(() =>
      expect(create.mock.lastCall[0].body.items).toEqual([
        { siteId: 'site-1', date: '2027-01-12', slot: 'morning', expectedTotal: 1298 },
        { siteId: 'site-2', date: '2027-01-14', slot: 'morning', expectedTotal: 944 },
      ]),
    );
  });

  it('lists each site with its total once all are booked', async () => {
    const shopBooking = { id: 'booking-2', siteId: 'site-2', total: 944 };
    mockRoute('POST /bookings/batch', { bookings: [homeBooking, shopBooking], refusals: [] });
    await openBatchSchedule();

    await confirmBatch();

    await screen.findByText('All 2 sites booked');
    expect(screen.getByText('₹944')).toBeOnTheScreen();
  });

  it('books a refused site again at another time', async () => {
    const refusal = { siteId: 'site-2', code: 'slot_taken', message: 'Already booked.' };
    mockRoute('POST /bookings/batch', { bookings: [homeBooking], refusals: [refusal] });
    mockRoute('GET /sites/site-2/quotes', buildPage([buildQuote({ total: 944 })]));
    const create = mockRoute('POST /bookings', buildBooking());
    await openBatchSchedule();
    await confirmBatch();
    await screen.findByText('1 of 2 sites booked');

    await pressControl('Choose another time');
    await pressControl('Thursday, 14 January', 'radio');
    await confirmBatch();

    await waitFor(() =>
      expect(create.mock.lastCall[0].body).toMatchObject({ siteId: 'site-2', date: '2027-01-14' }),
    );
  });
});
