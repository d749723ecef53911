/**
 * A business date is a `YYYY-MM-DD` string: a calendar date in India, whatever the phone's zone.
 * India has a fixed offset, which avoids dayjs's timezone plugin; it is unreliable on Hermes.
 */
import 'dayjs/locale/hi';

import dayjs, { type Dayjs } from 'dayjs';
import updateLocale from 'dayjs/plugin/updateLocale';
import utc from 'dayjs/plugin/utc';

import { preventWrapping } from './format';
import { getLanguage, i18n } from './i18n';

dayjs.extend(utc);
dayjs.extend(updateLocale);
// dayjs misspells Thursday.
dayjs.updateLocale('hi', {
  weekdays: ['रविवार', 'सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार'],
  weekdaysShort: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
});

const INDIA_OFFSET_MINUTES = 330;
const DATE_FORMAT = 'YYYY-MM-DD';

const ENGLISH_PATTERNS = {
  day: 'D',
  weekday: 'ddd',
  weekdayLong: 'dddd',
  month: 'MMM',
  monthLong: 'MMMM',
  short: preventWrapping('D MMM'),
  shortWithWeekday: preventWrapping('ddd D MMM'),
  long: preventWrapping('D MMMM'),
  longWithWeekday: `dddd, ${preventWrapping('D MMMM')}`,
  withYear: preventWrapping('D MMM YYYY'),
};

// Hindi does not abbreviate a month that follows a day.
const HINDI_PATTERNS = {
  ...ENGLISH_PATTERNS,
  short: preventWrapping('D MMMM'),
  shortWithWeekday: preventWrapping('ddd D MMMM'),
  withYear: preventWrapping('D MMMM YYYY'),
};

type Instant = string | number;

function toIndiaTime(instant: Instant): Dayjs {
  return dayjs.utc(instant).add(INDIA_OFFSET_MINUTES, 'minute');
}

export function toBusinessDate(instant: Instant): string {
  return toIndiaTime(instant).format(DATE_FORMAT);
}

export function getToday(): string {
  return toBusinessDate(Date.now());
}

export function getCurrentHour(): number {
  return toIndiaTime(Date.now()).hour();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Negative for a past date. */
export function countDaysUntil(date: string): number {
  return dayjs.utc(date).diff(dayjs.utc(getToday()), 'day');
}

export function formatDate(date: string, pattern: keyof typeof ENGLISH_PATTERNS): string {
  const language = getLanguage();
  const patterns = language === 'hi' ? HINDI_PATTERNS : ENGLISH_PATTERNS;
  return dayjs.utc(date).locale(language).format(patterns[pattern]);
}

/** "Yesterday", "Today", "Tomorrow", "Thu 14 Jan", or "14 Jan 2026" in another year. */
export function formatRelativeDate(date: string): string {
  const dayCount = countDaysUntil(date);
  if (dayCount === -1) return i18n.t('common.dates.yesterday');
  if (dayCount === 0) return i18n.t('common.dates.today');
  if (dayCount === 1) return i18n.t('common.dates.tomorrow');
  const isThisYear = dayjs.utc(date).isSame(dayjs.utc(getToday()), 'year');
  return formatDate(date, isThisYear ? 'shortWithWeekday' : 'withYear');
}

function getDayPeriod(hour: number): 'early' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'early';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

function addDayPeriod(time: string, hour: number): string {
  return i18n.t(`common.dates.${getDayPeriod(hour)}`, { time: preventWrapping(time) });
}

function parseTimeOfDay(timeOfDay: string): { text: string; hour: number } {
  const time = dayjs.utc(`2000-01-01T${timeOfDay}`);
  return { text: time.format(time.minute() ? 'h:mm' : 'h'), hour: time.hour() };
}

/** "7:40 am", in India. */
export function formatTime(instant: Instant): string {
  const time = toIndiaTime(instant);
  return addDayPeriod(time.format('h:mm'), time.hour());
}

/** "7:40 am" for today, otherwise "14 Jan, 7:40 am". */
export function formatTimestamp(instant: Instant): string {
  const date = toBusinessDate(instant);
  const time = formatTime(instant);
  return date === getToday() ? time : `${formatDate(date, 'short')}, ${time}`;
}

/** Formats `HH:mm:ss` as "7 am" or "7:30 am". */
export function formatTimeOfDay(timeOfDay: string): string {
  const { text, hour } = parseTimeOfDay(timeOfDay);
  return addDayPeriod(text, hour);
}

/** Formats two `HH:mm:ss` values as "7–11 am" or "11 am–1 pm". */
export function formatTimeRange(startTime: string, endTime: string): string {
  const start = parseTimeOfDay(startTime);
  const end = parseTimeOfDay(endTime);
  const isSameHalfOfDay = start.hour < 12 === end.hour < 12;
  return isSameHalfOfDay
    ? addDayPeriod(`${start.text}–${end.text}`, start.hour)
    : `${formatTimeOfDay(startTime)}–${formatTimeOfDay(endTime)}`;
}
