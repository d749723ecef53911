import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { buildBooking } from '@test/factories/bookings';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side.' };

function buildTicket(fields = {}) {
  return {
    id: 'ticket-1',
    subject: 'Gate is locked',
    status: 'open',
    statusChangedAt: '2027-01-10T04:00:00Z',
    lastMessageAt: '2027-01-10T04:00:00Z',
    lastMessagePreview: 'Please call first.',
    isUnread: false,
    createdAt: '2027-01-10T04:00:00Z',
    booking: null,
    requester: { name: 'Riya Sharma', phone: '9876543210', role: 'customer' },
    ...fields,
  };
}

function mockThread(ticket) {
  mockRoute('GET /tickets/ticket-1', ticket);
  mockRoute('GET /tickets/ticket-1/messages', buildPage([]));
}

async function fillTicketForm() {
  await fillField('Subject', 'Gate is locked');
  await fillField('Message', 'Please call first.');
}

it('marks a ticket that has an unread reply', async () => {
  mockRoute('GET /tickets', buildPage([buildTicket({ isUnread: true })]));

  await renderApp({ path: 'support' });

  expect(await screen.findByText('New message')).toBeOnTheScreen();
});

it('opens Support from a provider’s Profile', async () => {
  mockRoute('GET /tickets', buildPage([]));
  await renderApp({ path: 'profile', user: { role: 'provider' } });

  await pressControl(/Write to us or call/);

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

describe('New ticket', () => {
  it('sends the booking of the route', async () => {
    mockRoute('GET /bookings/booking-1', buildBooking());
    const createTicket = mockRoute('POST /tickets', buildTicket());
    await renderApp({ path: 'tickets/new?bookingId=booking-1' });
    await fillTicketForm();

    await pressControl('Send ticket');

    expect(createTicket.mock.calls[0][0].body.bookingId).toBe('booking-1');
  });

  it('retries with the same id and the photo that is already uploaded', async () => {
    const createUpload = mockRoute('POST /uploads', { id: 'upload-1' });
    const createTicket = mockRefusal('POST /tickets', 500, SERVER_ERROR);
    await renderApp({ path: 'tickets/new' });
    await fillTicketForm();
    await pressControl('Add a photo');
    await pressControl(/Choose from gallery/);
    await screen.findByLabelText('Remove photo 1');
    await pressControl('Send ticket');
    await screen.findByText(SERVER_ERROR.message);

    await pressControl('Send ticket');

    const [[firstCall], [secondCall]] = createTicket.mock.calls;
    expect(secondCall.body).toEqual({ ...firstCall.body, photoIds: ['upload-1'] });
    expect(createUpload).toHaveBeenCalledTimes(1);
  });

  it('disables sending offline', async () => {
    await renderApp({ path: 'tickets/new' });

    await goOffline();

    expect(screen.getByRole('button', { name: 'Send ticket' })).toBeDisabled();
  });
});

describe('Ticket detail', () => {
  it('marks an unread ticket as read', async () => {
    mockThread(buildTicket({ isUnread: true }));
    const markRead = mockRoute('POST /tickets/ticket-1/read', null);

    await renderApp({ path: 'tickets/ticket-1' });

    await waitFor(() => expect(markRead).toHaveBeenCalledTimes(1));
  });

  it('keeps a reply that failed to send', async () => {
    mockThread(buildTicket());
    mockRefusal('POST /tickets/ticket-1/messages', 500, SERVER_ERROR);
    await renderApp({ path: 'tickets/ticket-1' });
    await fillField('Write a reply', 'Any news?');

    await pressControl('Send');

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Any news?');
  });

  it('says that a message reopens the ticket after closing it', async () => {
    const closedTicket = buildTicket({ status: 'closed' });
    mockThread(buildTicket());
    mockRoute('POST /tickets/ticket-1/close', closedTicket);
    await renderApp({ path: 'tickets/ticket-1' });
    await pressControl('Close ticket');
    mockThread(closedTicket);

    await pressControl('Close ticket');

    expect(await screen.findByText(/This ticket is closed/)).toBeOnTheScreen();
  });
});

it('filters the inbox by status', async () => {
  mockRoute('GET /admin/tickets', ({ query }) => [
    200,
    buildPage([buildTicket({ subject: `Ticket that is ${query.status}` })]),
  ]);
  await renderApp({ path: 'inbox', user: { role: 'admin' } });

  await pressControl('Closed', 'radio');

  expect(await screen.findByText('Ticket that is closed')).toBeOnTheScreen();
});
