import { formatCapacity, formatPhone, formatRupees, joinParts } from './format';

it.each([
  [500, '₹500'],
  [1298, '₹1,298'],
  [1234567, '₹12,34,567'],
])('groups the digits of %d as %s', (amount, expectedText) => {
  expect(formatRupees(amount)).toBe(expectedText);
});

it('keeps the decimals of a capacity', () => {
  expect(formatCapacity(1200.125)).toBe('1,200.125\u00A0kW');
});

it('splits a mobile number into two groups', () => {
  expect(formatPhone('9876543210')).toBe('98765\u00A043210');
});

it('keeps the groups of a formatted landline number', () => {
  expect(formatPhone('080 2345 6789')).toBe('080\u00A02345\u00A06789');
});

it('skips absent parts when joining', () => {
  expect(joinParts('Home rooftop', null, false, '', '5.5 kW')).toBe('Home rooftop · 5.5 kW');
});
