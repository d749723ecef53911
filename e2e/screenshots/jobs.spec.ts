import { randomUUID } from 'node:crypto';

import { createAccount, createVerifiedProvider } from '../support/api';
import { chooseFile, fillField, pressControl } from '../support/app';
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

defineScreenshots('jobs-not-applied', { account: createNewProvider, variants: ['small'] });

defineScreenshots('jobs-pending', { account: 'pending@example.com' });

defineScreenshots('jobs-rejected', { account: 'rejected@example.com', variants: ['hindi'] });

defineScreenshots('application', { account, path: '/application', variants: FORM_VARIANTS });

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
  variants: ['tall'],
});

defineScreenshots('job-not-found', { account, path: `/jobs/${randomUUID()}` });

defineScreenshots('job-early-start', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressControl(page, t('jobs.start.action')),
});

defineScreenshots('job-incident', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressRow(page, t('jobs.incident.title')),
  variants: ['small'],
});

defineScreenshots('job-decline', {
  account,
  path: assignedPath,
  arrange: (page, t) => pressRow(page, t('jobs.decline.action')),
});

defineScreenshots('report-form', {
  account,
  path: reportPath,
  arrange: startDraft,
  variants: [...FORM_VARIANTS, 'tall'],
});

defineScreenshots('report-form-missing', {
  account,
  path: reportPath,
  arrange: (page, t) => pressControl(page, t('jobs.report.complete')),
});

defineScreenshots('report-form-photo', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await startDraft(page, t);
    await pressRow(page, t('jobs.photos.states.uploaded'));
  },
});

defineScreenshots('report-form-reassigned', {
  account,
  path: reportPath,
  arrange: async (page, t) => {
    await startDraft(page, t);
    const json = { code: 'booking_not_found', message: 'This booking is no longer available.' };
    await page.route(/\/bookings\/[\w-]+$/, (route) => route.fulfill({ status: 404, json }));
    await page.evaluate(() => {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith('query-cache'));
      keys.forEach((key) => localStorage.removeItem(key));
      location.reload();
    });
    await page.getByRole('button', { name: t('jobs.contactSupport') }).waitFor();
  },
});
