import dayjs from 'dayjs';

import { getToday } from './dates';

/** Both business dates are included. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

// dayjs counts months from 0, and India's financial year starts in April.
const APRIL_INDEX = 3;

export function getPresetPeriod(preset: PeriodPreset): Period {
  const monthStart = dayjs(getToday()).startOf('month');
  const yearStart = monthStart.subtract(APRIL_INDEX, 'month').month(APRIL_INDEX);
  const isMonth = preset === 'thisMonth' || preset === 'lastMonth';
  const isCurrent = preset === 'thisMonth' || preset === 'thisYear';
  const unit = isMonth ? 'month' : 'year';
  const start = (isMonth ? monthStart : yearStart).subtract(isCurrent ? 0 : 1, unit);
  const end = start.add(1, unit).subtract(1, 'day');
  return { from: start.format('YYYY-MM-DD'), to: end.format('YYYY-MM-DD') };
}
