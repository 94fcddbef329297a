import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../locales/en';
import ko from '../../locales/ko';
import { listAxeFindings } from './accessibility';

const language = process.env.SCREENSHOT_LOCALE?.startsWith('en') ? 'en' : 'ko';
const i18n = createInstance();
void i18n.init({
  lng: language,
  initAsync: false,
  resources: { ko: { translation: ko }, en: { translation: en } },
  interpolation: { escapeValue: false },
});

/** Translates a key, so that one script captures both languages. */
export const t = i18n.t;

/** Saves the screen in light and dark to output/screenshots, and fails on serious accessibility findings. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  await expect(page.getByRole('button').first()).toBeVisible();
  if (!isLoading) await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  const textSize = process.env.SCREENSHOT_TEXT_SIZE;
  if (textSize) await page.evaluate((values) => globalThis.madangDevice.setPreferences(values), { textSize });
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Sheets and banners animate in JavaScript, which Playwright cannot fast-forward.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `output/screenshots/${language}-${page.viewportSize().width}-${colorScheme}/${name}.png`,
    });
  }
  expect.soft(await listAxeFindings(page), name).toEqual([]);
}

/** Visits and captures each route of `routes`, a map from screenshot name to path. */
export async function captureRoutes(page, routes) {
  for (const [name, path] of Object.entries(routes)) {
    await page.goto(path);
    await captureScreen(page, name);
  }
}
