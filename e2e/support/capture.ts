import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

import en from '../../locales/en';
import ko from '../../locales/ko';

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

/** Imitates the phone's text size setting. Layouts that switch on `fontScale`, and lower limits of single labels, do not follow it. */
async function scaleText(page, scale) {
  if (scale === 1) return;
  await page.evaluate((factor) => {
    for (const element of document.querySelectorAll('[style*="Pretendard"]:not([data-scaled])')) {
      if (element.closest('[aria-hidden="true"]')) continue;
      element.dataset.scaled = 'true';
      const scaleLimit = 38 / parseFloat(element.style.fontSize);
      for (const property of ['fontSize', 'lineHeight'])
        element.style[property] &&= `${parseFloat(element.style[property]) * Math.min(factor, scaleLimit)}px`;
    }
  }, scale);
}

/** Saves the screen in light and dark to output/screenshots, and fails on serious accessibility findings. */
export async function captureScreen(page, name, { isLoading = false } = {}) {
  await expect(page.getByRole('button').first()).toBeVisible();
  if (!isLoading) await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  await scaleText(page, Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1));
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Sheets and banners animate in JavaScript, which Playwright cannot fast-forward.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `output/screenshots/${language}-${page.viewportSize().width}-${colorScheme}/${name}.png`,
    });
  }
  // The disabled rules concern a browser document or its keyboard scrolling, which the phone does not have.
  const axe = new AxeBuilder({ page }).disableRules(['document-title', 'scrollable-region-focusable']).setLegacyMode();
  const findings = (await axe.analyze()).violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect.soft(findings.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

/** Visits and captures each route of `routes`, a map from screenshot name to path. */
export async function captureRoutes(page, routes) {
  for (const [name, path] of Object.entries(routes)) {
    await page.goto(path);
    await captureScreen(page, name);
  }
}
