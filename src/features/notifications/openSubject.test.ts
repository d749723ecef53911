import { getSubjectAction } from './openSubject';

it.each([
  ['booking_completed', 'customer', 'id-1', 'BookingDetail', { bookingId: 'id-1' }],
  ['booking_assigned', 'provider', 'id-1', 'JobDetail', { bookingId: 'id-1' }],
  ['booking_unassigned', 'provider', 'id-1', 'Tabs', { screen: 'Jobs' }],
  ['booking_unassigned', 'admin', 'id-1', 'AdminBooking', { bookingId: 'id-1' }],
  ['batch_requested', 'admin', null, 'Tabs', { screen: 'Queue' }],
  ['ticket_reply', 'provider', 'id-1', 'TicketDetail', { ticketId: 'id-1' }],
  ['application_submitted', 'admin', 'id-1', 'ProviderDetail', { userId: 'id-1' }],
  ['application_rejected', 'provider', 'id-1', 'Tabs', { screen: 'Jobs' }],
  ['deletion_requested', 'admin', 'id-1', 'DeletionRequests', undefined],
  ['reminder', 'customer', 'id-1', 'SiteDetail', { siteId: 'id-1' }],
  ['reminder', 'customer', null, 'Sites', undefined],
])('routes %s for a %s with subject %s to %s', (type, role, subjectId, name, params) => {
  expect(getSubjectAction({ type, subjectId }, role).payload).toMatchObject({ name, params });
});
