/** Drives the four booking steps. */
import { getDate } from './api';
import { pressControl } from './app';
import { expect } from './fixtures';

export const SCOPE_BOX = /I agree to the service scope/;

/** Formats a date as the date strip's label, such as "Thursday, 14 January". */
export function formatDayLabel(date) {
  const format = (options) =>
    new Date(date).toLocaleDateString('en-GB', { timeZone: 'UTC', ...options });
  return `${format({ weekday: 'long' })}, ${format({ day: 'numeric', month: 'long' })}`;
}

export async function continueToScheduleStep(page) {
  await pressControl(page, 'Continue');
  await expect(page.getByRole('radio', { name: /Panel cleaning/ })).toBeChecked();
  await pressControl(page, 'Continue');
}

export async function continueToReviewStep(page) {
  await pressControl(page, formatDayLabel(getDate(3)), 'radio');
  await pressControl(page, 'Continue');
}

export async function confirmBooking(page) {
  await pressControl(page, SCOPE_BOX, 'checkbox');
  await pressControl(page, 'Confirm');
}
