import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { BOOKABLE_DATES, buildBooking, buildBookingItem } from '@test/factories/bookings';
import { buildSite } from '@test/factories/sites';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const COMPLETED_FIELDS = {
  status: 'completed',
  canCancel: false,
  report: {
    checklist: [{ item: 'Cables secure', ok: false }],
    beforePhotos: ['upload-1'],
    afterPhotos: ['upload-2'],
    notes: 'All panels washed.',
    issues: 'Loose cable clip',
    submittedAt: '2027-01-14T03:25:00Z',
  },
};

async function openBooking(fields, subpath = '') {
  mockRoute('GET /bookings/booking-1', buildBooking(fields));
  await renderApp({ path: `bookings/booking-1${subpath}` });
}

beforeEach(() => {
  mockRoute('GET /sites', buildPage([buildSite(), buildSite({ id: 'site-2', name: 'Shop roof' })]));
  mockRoute('GET /booking-dates', buildPage(BOOKABLE_DATES));
});

describe('list', () => {
  it('says "No bookings yet" when it is empty', async () => {
    mockRoute('GET /bookings', buildPage([]));

    await renderApp({ path: 'bookings' });

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  });

  it('says "No upcoming visits" when every booking is past', async () => {
    mockRoute('GET /bookings', ({ query }) => [
      200,
      buildPage(query.period === 'upcoming' ? [] : [buildBookingItem({ status: 'completed' })]),
    ]);

    await renderApp({ path: 'bookings' });

    expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  });

  it('filters by the chosen site', async () => {
    mockRoute('GET /bookings', ({ query }) => [
      200,
      buildPage(query.siteId === 'site-2' ? [] : [buildBookingItem()]),
    ]);
    await renderApp({ path: 'bookings' });
    await pressControl('All sites');

    await pressControl(/Shop roof/, 'radio');

    expect(await screen.findByText('Shop roof has no upcoming visit.')).toBeOnTheScreen();
  });

  it('shares the history of the chosen period as a CSV file', async () => {
    mockRoute('GET /bookings', buildPage([]));
    mockRoute('GET /bookings.csv', ({ query }) => [200, `rows from ${query.from}`]);
    const { adapters } = await renderApp({ path: 'bookings' });
    await pressControl('Export history');

    await pressControl(/^Share/);

    await waitFor(() =>
      expect(adapters.files.shareFile).toHaveBeenCalledWith(
        'rows from 2026-04-01',
        'chamak-bookings-2026-04-01-to-2027-03-31.csv',
        'text/csv',
      ),
    );
  });
});

describe('detail', () => {
  it('says that a provider is being found for a requested booking', async () => {
    await openBooking();

    expect(await screen.findByText('Finding a provider in your area')).toBeOnTheScreen();
  });

  it('stops promising a provider once the date has passed', async () => {
    await openBooking({ date: '2027-01-09', canCancel: false });

    expect(await screen.findByText(/could not find a provider for Sat 9 Jan/)).toBeOnTheScreen();
    expect(screen.queryByText('Finding a provider in your area')).toBeNull();
  });

  it('calls the assigned provider', async () => {
    await openBooking({ status: 'assigned', providerName: 'Sunline', providerPhone: '9845012345' });

    await pressControl('Call Sunline');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919845012345');
  });

  it('cancels with the chosen reason', async () => {
    const cancel = mockRoute('POST /bookings/booking-1/cancel', buildBooking());
    await openBooking();
    await pressControl('Cancel booking');
    await pressControl('Plans changed', 'radio');

    await pressControl('Cancel booking');

    await waitFor(() => expect(cancel.mock.lastCall[0].body).toEqual({ reason: 'Plans changed' }));
  });

  it('moves the before and after divider by a screen reader’s action', async () => {
    await openBooking(COMPLETED_FIELDS);
    const slider = await screen.findByRole('adjustable');

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ now: 75 });
  });

  it('offers a follow-up visit for the issues in a report', async () => {
    await openBooking(COMPLETED_FIELDS);

    expect(await screen.findByRole('button', { name: 'Book a follow-up visit' })).toBeOnTheScreen();
  });

  it('sends the stars and the comment of a rating', async () => {
    const rate = mockRoute('POST /bookings/booking-1/rating', buildBooking(COMPLETED_FIELDS));
    await openBooking(COMPLETED_FIELDS);
    await pressControl('Rate visit');
    await pressControl('4 stars', 'radio');
    await fillField('Comment (optional)', 'On time');

    await pressControl('Send rating');

    await waitFor(() =>
      expect(rate.mock.lastCall[0].body).toEqual({ stars: 4, comment: 'On time' }),
    );
  });
});

describe('rescheduling', () => {
  it('confirms the new time', async () => {
    mockRoute('POST /bookings/booking-1/reschedule', ({ body }) => [200, buildBooking(body)]);
    await openBooking({}, '/reschedule');
    await pressControl('Wednesday, 13 January', 'radio');

    await pressControl('Save new time');

    expect(
      await screen.findByText('Moved to Wed 13 Jan · Morning, 7–\u206011 am'),
    ).toBeOnTheScreen();
  });

  it('shows a taken slot inline', async () => {
    mockRefusal('POST /bookings/booking-1/reschedule', 409, {
      code: 'slot_taken',
      message: 'Taken.',
    });
    await openBooking({}, '/reschedule');
    await pressControl(/Afternoon/, 'radio');

    await pressControl('Save new time');

    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
  });
});
