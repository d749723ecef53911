import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookableDate } from '@/api/generated';
import { DeadlineNotice } from '@/features/bookings/components/DeadlineNotice';
import { SchedulePicker } from '@/features/bookings/components/SchedulePicker';
import { formatDate } from '@/lib/dates';
import { ErrorNotice, QueryContent, Screen } from '@/shared/components';

import type { StepProps } from '../draft';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';

interface ScheduleStepProps extends StepProps {
  dates: UseQueryResult<BookableDate[]>;
  /** Undefined until the draft's date is one of `dates`. */
  day: BookableDate | undefined;
}

export function ScheduleStep({ draft, dates, day, ...props }: ScheduleStepProps): ReactNode {
  const { t } = useTranslation();
  const lastDay = dates.data?.at(-1);
  const subtitle = lastDay
    ? t('bookingFlow.schedule.subtitle', { date: formatDate(lastDay.date, 'long') })
    : '';
  const summary = {
    caption: day ? formatDate(day.date, 'shortWithWeekday') : t('bookingFlow.schedule.noDate'),
    value: t(`common.slots.${draft.slot}`),
  };
  const footer = (
    <>
      <ErrorNotice error={props.error} />
      <FlowFooter summary={summary} disabled={!day} onPress={props.onContinue} />
    </>
  );
  return (
    <Screen {...useFlowScreenProps()} footer={footer}>
      <FlowHeading step="schedule" subtitle={subtitle} />
      <QueryContent query={dates}>
        {(days) => (
          <SchedulePicker
            dates={days}
            value={{ date: day?.date, slot: draft.slot }}
            onChange={props.onChange}
          />
        )}
      </QueryContent>
      {day && <DeadlineNotice day={day} />}
    </Screen>
  );
}
