import { buildBooking } from '@test/factories/bookings';

import { listChanges, listMilestones } from './timeline';

function buildHistory(status, eventTypes) {
  const events = eventTypes.map((type, index) => ({ type, createdAt: `time-${index}` }));
  return buildBooking({ status, events });
}

it('shows a declined assignment as not reached', () => {
  const booking = buildHistory('requested', ['requested', 'assigned', 'declined']);

  expect(listMilestones(booking)[1]).toEqual({ type: 'assigned', reachedAt: undefined });
});

it('dates a reassigned booking by its latest assignment', () => {
  const booking = buildHistory('assigned', ['requested', 'assigned', 'unassigned', 'assigned']);

  expect(listMilestones(booking)[1].reachedAt).toBe('time-3');
});

it('ends the milestones of a cancelled booking at its cancellation', () => {
  const booking = buildHistory('cancelled', ['requested', 'assigned', 'cancelled']);

  expect(listMilestones(booking).map(({ type }) => type)).toEqual(['requested', 'cancelled']);
});

it('lists changes without the milestones', () => {
  const booking = buildHistory('assigned', ['requested', 'rescheduled', 'assigned']);

  expect(listChanges(booking).map(({ type }) => type)).toEqual(['rescheduled']);
});
