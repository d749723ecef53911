import {
  addDays,
  countDaysUntil,
  formatDate,
  formatRelativeDate,
  formatTimeRange,
  formatTimestamp,
  getToday,
} from './dates';
import { i18n } from './i18n';

it.each([
  ['2027-01-10T18:29Z', '2027-01-10'],
  ['2027-01-10T18:30Z', '2027-01-11'],
])('takes today at %s from the calendar in India', (instant, expectedDate) => {
  jest.setSystemTime(new Date(instant));

  expect(getToday()).toBe(expectedDate);
});

it('adds days across the end of a month', () => {
  expect(addDays('2027-03-01', 90)).toBe('2027-05-30');
});

it('counts a past date as negative', () => {
  expect(countDaysUntil('2027-01-07')).toBe(-3);
});

it.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-14', 'Thu\u00A014\u00A0Jan'],
  ['2026-10-18', '18\u00A0Oct\u00A02026'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date)).toBe(expectedText);
});

it.each([
  ['2027-01-10T02:10Z', '7:40\u00A0am'],
  ['2027-01-13T19:00Z', '14\u00A0Jan, 12:30\u00A0am'],
])('formats the instant %s as "%s"', (instant, expectedText) => {
  expect(formatTimestamp(instant)).toBe(expectedText);
});

it.each([
  ['07:00:00', '11:00:00', '7–\u206011\u00A0am'],
  ['15:30:00', '18:00:00', '3:30–\u20606\u00A0pm'],
  ['11:00:00', '13:00:00', '11\u00A0am–1\u00A0pm'],
])('formats the hours from %s to %s as "%s"', (startTime, endTime, expectedText) => {
  expect(formatTimeRange(startTime, endTime)).toBe(expectedText);
});

it('names the weekday and the whole month in Hindi', async () => {
  await i18n.changeLanguage('hi');

  expect(formatDate('2027-01-14', 'shortWithWeekday')).toBe('गुरु\u00A014\u00A0जनवरी');
});
