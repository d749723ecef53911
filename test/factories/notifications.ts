export function buildNotification(fields = {}) {
  return {
    id: 1,
    type: 'booking_assigned',
    subjectId: 'booking-1',
    title: 'Provider assigned',
    body: 'A verified provider will come to Home rooftop on 14 January, morning.',
    pushId: 'notification-1',
    isRead: false,
    createdAt: '2027-01-10T04:00:00Z',
    ...fields,
  };
}
