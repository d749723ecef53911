import type { ReactNode } from 'react';

import type { BookableDate } from '@/api/generated';
import { Notice } from '@/shared/components';

import { describeChangeDeadline } from '../schedule';

export function DeadlineNotice({
  day,
  visitCount,
}: {
  day: BookableDate;
  visitCount?: number;
}): ReactNode {
  return (
    <Notice
      tone={day.changeDeadline ? 'success' : 'warning'}
      message={describeChangeDeadline(day.changeDeadline, visitCount)}
    />
  );
}
