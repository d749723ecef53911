/** Derives the timeline from a booking's events. */
import type { BookingDetail, BookingEventResponse, BookingStatus } from '@/api/generated';

const MILESTONE_TYPES = ['requested', 'assigned', 'started', 'completed'] as const;
const CHANGE_TYPES = [
  'rescheduled',
  'declined',
  'unassigned',
  'incident',
  'start_reverted',
  'cancelled',
] as const;

// A declined or reverted step has an event, so the status decides how many steps are reached.
const REACHED_COUNTS: Record<Exclude<BookingStatus, 'cancelled'>, number> = {
  requested: 1,
  assigned: 2,
  in_progress: 3,
  completed: 4,
};

export interface Milestone {
  type: (typeof MILESTONE_TYPES)[number] | 'cancelled';
  reachedAt: string | undefined;
}

type ChangeEvent = BookingEventResponse & { type: (typeof CHANGE_TYPES)[number] };

export function listMilestones({ status, events }: BookingDetail): Milestone[] {
  const findLastTime = (type: Milestone['type']): string | undefined =>
    events.findLast((event) => event.type === type)?.createdAt;
  if (status === 'cancelled') {
    return (['requested', 'cancelled'] as const).map((type) => ({
      type,
      reachedAt: findLastTime(type),
    }));
  }
  return MILESTONE_TYPES.map((type, index) => ({
    type,
    reachedAt: index < REACHED_COUNTS[status] ? findLastTime(type) : undefined,
  }));
}

export function listChanges({ events }: BookingDetail): ChangeEvent[] {
  return events.filter((event): event is ChangeEvent =>
    CHANGE_TYPES.some((type) => type === event.type),
  );
}
