import { formatCapacity, formatPhone, formatRupees, joinParts } from './format';

it.each([
  [500, '₹500'],
  [1298, '₹1,298'],
  [1234567, '₹12,34,567'],
])('groups the digits of %d as %s', (amount, expectedText) => {
  expect(formatRupees(amount)).toBe(expectedText);
});

it('keeps the decimals of a capacity', () => {
  expect(formatCapacity(1200.125)).toBe('1,200.125 kW');
});

it('splits a mobile number into two groups', () => {
  expect(formatPhone('9876543210')).toBe('98765 43210');
});

it('leaves a formatted landline number unchanged', () => {
  expect(formatPhone('080 2345 6789')).toBe('080 2345 6789');
});

it('skips absent parts when joining', () => {
  expect(joinParts('Home rooftop', null, false, '', '5.5 kW')).toBe('Home rooftop · 5.5 kW');
});
