import AxeBuilder from '@axe-core/playwright';
import { createInstance } from 'i18next';

import { en } from '@/locales/en';
import { hi } from '@/locales/hi';

import { signInAccount } from './api';
import { openApp } from './app';
import { expect, test } from './fixtures';
import { runWithLargeText } from './fontScale';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_VIEWPORT = { width: 320, height: 640 };
const TALL_VIEWPORT = { width: 390, height: 1700 };
const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Please try again.',
};

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  interpolation: { escapeValue: false },
});

async function saveScreenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
}

async function waitForContent(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A lazy image on a screen beneath the current one never loads.
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  await page.waitForLoadState('networkidle');
}

async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(findings).toEqual([]);
}

async function interceptReads(page, apiUrl, handleRoute) {
  await page.route(`${apiUrl}/**`, (route) =>
    route.request().method() === 'GET' ? handleRoute(route) : route.fallback(),
  );
}

/**
 * Captures a screen and checks it with axe-core.
 *
 * - `account`: a sample email, null for signed out, or `({ apiUrl, admin }) => account`.
 * - `path`: the deep link, or `(account) => path`.
 * - `arrange`: `(page, t)` steps after opening. Find controls with `t(key)`, so that Hindi works.
 * - `variants`: any of 'small', 'hindi', 'tall', 'offline', 'loading' and 'failed'.
 *   'small' also captures the screen with large text.
 */
export function defineScreenshots(name, { account, path = '/', arrange, variants = [] }) {
  async function openScreen({ page, apiUrl, admin }) {
    let session = { apiUrl };
    if (typeof account === 'string') session = await signInAccount(apiUrl, account);
    else if (account) session = await account({ apiUrl, admin });
    await openApp(page, session, typeof path === 'string' ? path : await path(session));
  }

  async function showScreen(fixtures, language) {
    await openScreen(fixtures);
    await waitForContent(fixtures.page);
    await arrange?.(fixtures.page, i18n.getFixedT(language));
    await waitForContent(fixtures.page);
  }

  test(name, async ({ page, context, apiUrl, admin }) => {
    await showScreen({ page, apiUrl, admin }, 'en');
    await saveScreenshot(page, name);
    await expectAccessiblePage(page);
    if (variants.includes('small')) {
      await runWithLargeText(page, async () => {
        await waitForContent(page);
        await saveScreenshot(page, `${name}-large-text`);
      });
    }
    const viewport = page.viewportSize();
    for (const [variant, size] of Object.entries({ small: SMALL_VIEWPORT, tall: TALL_VIEWPORT })) {
      if (!variants.includes(variant)) continue;
      await page.setViewportSize(size);
      await waitForContent(page);
      await saveScreenshot(page, `${name}-${variant}`);
    }
    if (variants.includes('offline')) {
      await page.setViewportSize(viewport);
      await context.setOffline(true);
      await expect(page.getByRole('status').first()).toBeAttached();
      await saveScreenshot(page, `${name}-offline`);
    }
  });

  if (variants.includes('hindi')) {
    test(`${name}-hindi`, async ({ page, apiUrl, admin }) => {
      await page.addInitScript(() => localStorage.setItem('language', 'hi'));
      await showScreen({ page, apiUrl, admin }, 'hi');
      await saveScreenshot(page, `${name}-hindi`);
    });
  }

  if (variants.includes('loading')) {
    test(`${name}-loading`, async ({ page, apiUrl, admin }) => {
      await interceptReads(page, apiUrl, () => undefined);
      await openScreen({ page, apiUrl, admin });
      await expect(page.getByRole('progressbar').first()).toBeVisible();
      await saveScreenshot(page, `${name}-loading`);
    });
  }

  if (variants.includes('failed')) {
    test(`${name}-failed`, async ({ page, apiUrl, admin }) => {
      await interceptReads(page, apiUrl, (route) =>
        route.fulfill({ status: 500, json: SERVER_ERROR }),
      );
      await openScreen({ page, apiUrl, admin });
      await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
      await saveScreenshot(page, `${name}-failed`);
    });
  }
}

export const FORM_VARIANTS = ['small', 'hindi', 'offline'];
export const DATA_VARIANTS = [...FORM_VARIANTS, 'loading', 'failed'];
