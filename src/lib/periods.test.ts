import { getPresetPeriod } from './periods';

it.each([
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2026-04-01', '2027-03-31'],
  ['lastYear', '2025-04-01', '2026-03-31'],
])('gives %s on 10 January 2027 as %s to %s', (preset, from, to) => {
  expect(getPresetPeriod(preset)).toEqual({ from, to });
});

it('starts a new financial year on 1 April in India', () => {
  jest.setSystemTime(new Date('2027-03-31T18:31Z'));

  expect(getPresetPeriod('thisYear').from).toBe('2027-04-01');
});
