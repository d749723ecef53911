import type { ReactNode } from 'react';

import type { BookableDate } from '@/api/generated';
import { Notice } from '@/shared/components';

import { describeChangeDeadline } from '../schedule';

export function DeadlineNotice({ day }: { day: BookableDate }): ReactNode {
  return (
    <Notice
      tone={day.changeDeadline ? 'success' : 'warning'}
      message={describeChangeDeadline(day.changeDeadline)}
    />
  );
}
