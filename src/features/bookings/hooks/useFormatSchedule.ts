import { useTranslation } from 'react-i18next';

import type { BookingSchedule } from '@/api/generated';
import { formatRelativeDate } from '@/lib/dates';
import { joinParts } from '@/lib/format';

import { useSlotHours } from './useSlotHours';

/** Returns a function that formats a schedule as "Thu 14 Jan · Morning, 7–11 am". */
export function useFormatSchedule(): (schedule: BookingSchedule) => string {
  const { t } = useTranslation();
  const slotHours = useSlotHours();
  return ({ date, slot }) => {
    const slotName = t(`common.slots.${slot}`);
    const hours = slotHours[slot];
    const day = formatRelativeDate(date);
    if (!hours) return joinParts(day, slotName);
    // Hindi hours already begin with the part of the day.
    if (hours.startsWith(slotName)) return joinParts(day, hours);
    return joinParts(day, t('bookings.schedule.slotWithHours', { slot: slotName, hours }));
  };
}
