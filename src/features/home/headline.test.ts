import { buildBookingItem } from '@test/factories/bookings';
import { buildHome, buildReminder } from '@test/factories/home';

import { buildHeadline } from './headline';

it.each([
  ['2027-01-14', 'assigned', { dayCount: 4, caption: 'until your next visit' }],
  ['2027-01-11', 'assigned', { title: 'Tomorrow' }],
  ['2027-01-10', 'assigned', { title: 'Today' }],
  ['2027-01-10', 'in_progress', { title: 'Under way' }],
  ['2027-01-09', 'assigned', { title: 'Delayed' }],
])('describes a visit on %s with status %s', (date, status, expected) => {
  const home = buildHome({ nextBooking: buildBookingItem({ date, status }) });

  expect(buildHeadline(home)).toMatchObject(expected);
});

it.each([
  ['2027-01-16', { dayCount: 6, caption: 'until cleaning is due' }],
  ['2027-01-10', { title: 'Today', caption: 'cleaning is due' }],
  ['2027-01-07', { dayCount: 3, caption: 'since cleaning was due' }],
])('describes a reminder for %s when nothing is booked', (dueDate, expected) => {
  const home = buildHome({ reminders: [buildReminder({ dueDate })] });

  expect(buildHeadline(home)).toEqual(expected);
});

it('invites a first booking when there is no visit or reminder', () => {
  expect(buildHeadline(buildHome()).caption).toBe('Book your first visit at a fixed price');
});
