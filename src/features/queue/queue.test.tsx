import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { BackHandler } from 'react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { buildAdminBooking, buildCandidate, buildQueueItem } from '@test/factories/dispatch';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

const ASSIGN_ROUTE = 'POST /admin/bookings/booking-1/assign';
const SECOND_BOOKING = buildQueueItem({ id: 'booking-2', reference: 'BK-2X9AB' });

async function renderQueue(items = [buildQueueItem()]) {
  const listQueue = mockRoute('GET /admin/queue', buildPage(items));
  await renderApp({ path: 'queue', user: { role: 'admin' } });
  return listQueue;
}

async function renderBooking(fields) {
  mockRoute('GET /admin/bookings/booking-1', buildAdminBooking(fields));
  await renderApp({ path: 'queue/booking-1', user: { role: 'admin' } });
  await screen.findByText('History');
}

beforeEach(() => {
  const candidates = buildPage([
    buildCandidate(),
    buildCandidate({ userId: 'provider-2', businessName: 'Brightroof Care' }),
  ]);
  mockRoute('GET /admin/queue', buildPage([]));
  mockRoute('GET /admin/queue/counts', { toAssign: 1, attention: 0, today: 0 });
  mockRoute('GET /admin/queue/providers', candidates);
  mockRoute('GET /admin/bookings/booking-1/providers', candidates);
});

describe('queue', () => {
  it('assigns the first-ranked provider in two taps', async () => {
    const assign = mockRoute(ASSIGN_ROUTE, buildAdminBooking());
    await renderQueue();

    await pressControl('Assign BK-7Q4M2');
    await pressControl('Assign Sunline Services');

    expect(assign.mock.lastCall[0].body).toEqual({
      providerId: 'provider-1',
      expectedProviderId: null,
    });
  });

  it('replaces the confirm button with the message when another admin was first', async () => {
    const message = 'Another admin has just assigned this booking to Deccan Solar.';
    mockRefusal(ASSIGN_ROUTE, 409, { code: 'booking_already_assigned', message });
    await renderQueue();
    await pressControl('Assign BK-7Q4M2');

    await pressControl('Assign Sunline Services');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Assign Sunline Services')).not.toBeOnTheScreen();
  });

  it('shows No coverage instead of Assign', async () => {
    await renderQueue([buildQueueItem({ hasCoverage: false })]);

    expect(await screen.findByText('No coverage')).toBeOnTheScreen();
    expect(screen.queryByText('Assign')).not.toBeOnTheScreen();
  });

  it('disables Assign offline', async () => {
    await renderQueue();
    await screen.findByText('Assign');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Assign BK-7Q4M2' })).toBeDisabled();
  });

  it('extends a search without results to all bookings', async () => {
    const listQueue = await renderQueue([]);
    await fillField('Ref, name, phone, pincode', ' Riya ');

    await pressControl('Search all bookings');

    expect(listQueue.mock.lastCall[0].query).toEqual({ view: 'all', search: 'Riya' });
  });

  it('selects only the assignable bookings of a date', async () => {
    const uncovered = buildQueueItem({ id: 'booking-3', reference: 'BK-3', hasCoverage: false });
    await renderQueue([buildQueueItem(), SECOND_BOOKING, uncovered]);
    await pressControl('Select BK-7Q4M2', 'checkbox');

    await pressControl(/Select all/);

    expect(screen.getByRole('button', { name: 'Assign 2 bookings' })).toBeOnTheScreen();
  });

  it('clears the selection on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderQueue();
    await pressControl('Select BK-7Q4M2', 'checkbox');
    const [, pressBack] = addListener.mock.lastCall;

    act(() => void pressBack());

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('reports the result of each booking in a batch', async () => {
    mockRoute('POST /admin/queue/assign', {
      results: [
        { bookingId: 'booking-1', providerName: 'Deccan Solar', refusal: null },
        { bookingId: 'booking-2', providerName: null, refusal: 'This booking was cancelled.' },
      ],
    });
    await renderQueue([buildQueueItem(), SECOND_BOOKING]);
    await pressControl('Select BK-7Q4M2', 'checkbox');
    await pressControl('Select BK-2X9AB', 'checkbox');
    await pressControl('Assign 2 bookings');

    await pressControl('Assign 2 bookings');

    expect(await screen.findByText('1 of 2 assigned')).toBeOnTheScreen();
    expect(screen.getByText('Deccan Solar')).toBeOnTheScreen();
    expect(screen.getByText('This booking was cancelled.')).toBeOnTheScreen();
  });
});

describe('admin booking', () => {
  it('reassigns to another provider and names the current one as expected', async () => {
    const assign = mockRoute(ASSIGN_ROUTE, buildAdminBooking());
    await renderBooking();

    await pressControl('Reassign');
    await pressControl('Assign Brightroof Care');

    expect(assign.mock.lastCall[0].body).toEqual({
      providerId: 'provider-2',
      expectedProviderId: 'provider-1',
    });
  });

  it('offers Reschedule but not Reassign after the date', async () => {
    await renderBooking({ date: '2027-01-05' });

    expect(screen.getByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
    expect(screen.queryByText('Reassign')).not.toBeOnTheScreen();
  });

  it('says that the provider has not opened the job', async () => {
    await renderBooking();

    expect(screen.getByText('The provider has not opened this job yet.')).toBeOnTheScreen();
  });

  it('calls the provider', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderBooking();

    await pressControl('Call Sunline Services');

    expect(openUrl).toHaveBeenCalledWith('tel:+919845012345');
  });

  it('resolves the displayed escalations with a note', async () => {
    const resolve = mockRoute('POST /admin/bookings/booking-1/resolve', buildAdminBooking());
    await renderBooking({ escalations: ['not_started'] });
    await pressControl('Resolve with a note');
    await fillField('What was done', 'They are on the way');

    await pressControl('Resolve');

    expect(resolve.mock.lastCall[0].body).toEqual({
      note: 'They are on the way',
      escalations: ['not_started'],
    });
  });

  it('shows the payment of a completed booking whose report was purged', async () => {
    mockRoute('GET /bookings/booking-1/payment', { total: 1298, amountDue: 1298, method: null });

    await renderBooking({ status: 'completed', report: null });

    expect(await screen.findByText('Invoice')).toBeOnTheScreen();
  });

  it('warns that reverting the start of a revoked provider requeues the booking', async () => {
    await renderBooking({ status: 'in_progress', providerVerified: false });

    await pressControl('Revert start');

    expect(screen.getByText(/the booking returns to the queue/)).toBeOnTheScreen();
  });
});
