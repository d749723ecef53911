/** Drives the provider's report form. */
import { chooseFile, fillField, pressControl } from './app';
import { expect } from './fixtures';

export async function addPhoto(page, buttonName) {
  await pressControl(page, buttonName);
  await chooseFile(page, 'Take a photo');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function fillChecklistAndNotes(page, job) {
  for (const item of job.checklistItems) await pressControl(page, `${item}: OK`, 'radio');
  await fillField(page, 'Notes', 'All panels washed.');
}
