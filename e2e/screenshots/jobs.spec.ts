import { randomUUID } from 'node:crypto';

import { createAccount, createVerifiedProvider } from '../support/api';
import { chooseFile, fillField, pressControl } from '../support/app';
import { addPhoto } from '../support/reportSteps';
import { refuseRequest, reloadWithoutCache } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots, FORM_VARIANTS } from '../support/screenshots';

const account = 'provider@example.com';

const createNewProvider = ({ apiUrl }) => createAccount(apiUrl, { role: 'provider' });

function buildJobPath(status, suffix = '') {
  return async (provider) => {
    const period = status === 'completed' ? 'completed' : 'upcoming';
    const { items } = await provider.fetchJson('GET', `/jobs?period=${period}`);
    return `/jobs/${items.findLast((job) => job.status === status).id}${suffix}`;
  };
}

function pressRow(page, title) {
  return page.getByRole('button', { name: title }).last().click();
}

async function startDraft(page, t) {
  await pressControl(page, t('jobs.photos.before.add'));
  await chooseFile(page, t('common.photos.take'));
  await page.getByRole('button', { name: t('jobs.photos.states.uploaded') }).waitFor();
  for (const index of [0, 2, 5]) await page.getByRole('radio').nth(index).click();
  await fillField(page, t('jobs.report.issues'), 'Loose cable clip on the east row');
  await page.getByRole('heading', { name: t('jobs.photos.before.title') }).scrollIntoViewIfNeeded();
}

const assignedPath = buildJobPath('assigned');
const reportPath = buildJobPath('in_progress', '/report');

defineScreenshots('jobs', { account, variants: DATA_VARIANTS });

defineScreenshots('jobs-completed', {
  account,
  arrange: (page, t) => pressControl(page, t('jobs.periods.completed.label'), 'radio'),
  variants: ['hindi'],
});

defineScreenshots('jobs-empty', { account: ({ admin }) => createVerifiedProvider(admin) });

defineScreenshots('jobs-unsent-report', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await startDraft(page, t);
    await page.goto('/jobs');
  },
});

defineScreenshots('jobs-not-applied', { account: createNewProvider, variants: ['small', 'hindi'] });

defineScreenshots('jobs-pending', { account: 'pending@example.com', variants: ['small', 'hindi'] });

defineScreenshots('jobs-rejected', { account: 'rejected@example.com', variants: ['hindi'] });

defineScreenshots('application', {
  account,
  path: '/application',
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('application-invalid', {
  account: createNewProvider,
  path: '/application',
  arrange: async (page, t) => {
    await fillField(page, t('jobs.application.pincodes'), '560001, 56002');
    await pressControl(page, t('jobs.application.submit'));
  },
});

defineScreenshots('job', { account, path: assignedPath, variants: [...DATA_VARIANTS, 'tall'] });

defineScreenshots('job-completed', {
  account,
  path: buildJobPath('completed'),
  variants: ['tall', 'hindi'],
});

defineScreenshots('job-not-found', { account, path: `/jobs/${randomUUID()}` });

defineScreenshots('job-early-start', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressControl(page, t('jobs.start.action')),
  variants: ['hindi'],
});

defineScreenshots('job-incident', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressRow(page, t('jobs.incident.title')),
  variants: FORM_VARIANTS,
});

defineScreenshots('job-decline', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressRow(page, t('jobs.decline.action')),
  variants: ['small', 'hindi'],
});

defineScreenshots('report-form', {
  account,
  path: reportPath,
  arrange: startDraft,
  variants: [...DATA_VARIANTS, 'tall'],
});

defineScreenshots('report-form-missing', {
  account,
  path: reportPath,
  arrange: (page, t) => pressControl(page, t('jobs.report.complete')),
  variants: ['small', 'hindi'],
});

defineScreenshots('report-form-invalid', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await page.getByRole('textbox').last().scrollIntoViewIfNeeded();
    await pressControl(page, t('jobs.report.complete'));
    await pressControl(page, t('jobs.report.backToReport'));
  },
});

defineScreenshots('report-form-upload-refused', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    const message = 'This file is not a photo that we can read.';
    await refuseRequest(page, '**/uploads', 422, { code: 'image_unreadable', message });
    await addPhoto(page, t('jobs.photos.before.add'));
    await page.getByText(message).waitFor();
  },
});

defineScreenshots('report-form-not-found', { account, path: `/jobs/${randomUUID()}/report` });

defineScreenshots('report-form-photo', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await startDraft(page, t);
    await pressRow(page, t('jobs.photos.states.uploaded'));
  },
  variants: ['small'],
});

defineScreenshots('report-form-reassigned', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await startDraft(page, t);
    const json = { code: 'booking_not_found', message: 'This booking is no longer available.' };
    await refuseRequest(page, /\/bookings\/[\w-]+$/, 404, json);
    await reloadWithoutCache(page);
    await page.getByRole('button', { name: t('jobs.contactSupport') }).waitFor();
  },
});
