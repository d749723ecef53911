import { randomUUID } from 'node:crypto';

import { pressControl } from '../support/app';
import { EMPTY_PAGE, replaceResponse } from '../support/responses';
import { DATA_VARIANTS, defineScreenshots } from '../support/screenshots';

const CUSTOMER = 'customer@example.com';
const ADMIN = 'admin@example.com';

function createPathBuilder(prefix, type) {
  return async ({ fetchJson }) =>
    `${prefix}/${(await fetchJson('GET', `/content?type=${type}`)).items[0].id}`;
}

const feed = { account: CUSTOMER, path: '/learn' };
const tipEditor = { account: ADMIN, path: createPathBuilder('/content/edit', 'tip') };
const reelEditor = { account: ADMIN, path: createPathBuilder('/content/edit', 'reel') };
const openFirstReel = (page) =>
  page
    .getByRole('button', { name: /^(Play reel|रील चलाएँ)/ })
    .first()
    .click();
const openPreview = (page, t) => pressControl(page, t('learn.editor.preview'));

defineScreenshots('learn', { ...feed, variants: DATA_VARIANTS });

defineScreenshots('learn-empty', { ...feed, arrange: replaceResponse('/content', EMPTY_PAGE) });

defineScreenshots('learn-reels', {
  ...feed,
  arrange: (page, t) => pressControl(page, t('learn.filters.reel'), 'radio'),
  variants: ['small'],
});

defineScreenshots('learn-no-match', {
  ...feed,
  arrange: async (page, t) => {
    await pressControl(page, t('learn.openSearch'));
    await page.getByRole('searchbox').fill('windmill');
    await page.getByText(t('learn.noMatch.title')).waitFor();
  },
});

defineScreenshots('learn-article', {
  account: CUSTOMER,
  path: createPathBuilder('/learn/articles', 'tip'),
  variants: DATA_VARIANTS,
});

defineScreenshots('learn-article-not-found', {
  account: CUSTOMER,
  path: `/learn/articles/${randomUUID()}`,
});

defineScreenshots('learn-reel', {
  account: CUSTOMER,
  path: createPathBuilder('/learn/reels', 'reel'),
  variants: ['small', 'hindi', 'loading', 'failed'],
});

defineScreenshots('learn-reel-not-found', {
  account: CUSTOMER,
  path: `/learn/reels/${randomUUID()}`,
});

defineScreenshots('learn-reel-playback-failed', {
  ...feed,
  arrange: async (page, t) => {
    await page.route(/content-media\/[^?]+$/, (route) => route.abort());
    await openFirstReel(page);
    await page.getByText(t('learn.reels.failedTitle')).waitFor();
  },
  variants: ['offline'],
});

defineScreenshots('content-list', { account: ADMIN, path: '/content', variants: DATA_VARIANTS });

defineScreenshots('content-list-empty', {
  account: ADMIN,
  path: '/content',
  arrange: replaceResponse('/admin/content', EMPTY_PAGE),
});

defineScreenshots('content-list-no-match', {
  account: ADMIN,
  path: '/content',
  arrange: async (page, t) => {
    await page.getByRole('searchbox').fill('windmill');
    await page.getByText(t('learn.noMatch.title')).waitFor();
  },
});

defineScreenshots('content-editor', { ...tipEditor, variants: [...DATA_VARIANTS, 'tall'] });

defineScreenshots('content-editor-not-found', {
  account: ADMIN,
  path: `/content/edit/${randomUUID()}`,
});

defineScreenshots('content-editor-invalid', {
  account: ADMIN,
  path: '/content/edit',
  arrange: async (page, t) => {
    await pressControl(page, t('learn.types.reel'), 'radio');
    await pressControl(page, t('learn.editor.actions.draft.publish.label'));
  },
  variants: ['hindi'],
});

defineScreenshots('content-preview-article', { ...tipEditor, arrange: openPreview });

defineScreenshots('content-preview-reel', {
  ...reelEditor,
  arrange: openPreview,
  variants: ['small'],
});

defineScreenshots('content-delete', {
  ...reelEditor,
  arrange: (page, t) => pressControl(page, t('learn.editor.delete')),
});
