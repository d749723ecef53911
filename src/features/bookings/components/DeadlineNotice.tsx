import type { ReactNode } from 'react';

import type { BookableDate } from '@/api/generated';
import { Notice, useAnnouncement } from '@/shared/components';

import { describeChangeDeadline } from '../schedule';

export function DeadlineNotice({
  day,
  visitCount,
}: {
  day: BookableDate;
  visitCount?: number;
}): ReactNode {
  const message = describeChangeDeadline(day.changeDeadline, visitCount);
  useAnnouncement(day.changeDeadline ? undefined : message);
  return <Notice tone={day.changeDeadline ? 'success' : 'warning'} message={message} />;
}
