import { expect, test } from '@playwright/test';

import { getVisibleText, openApp, setOnline } from '../support/app';
import { captureScreen, t } from '../support/capture';

test.use({ viewport: { width: 360, height: 640 } });

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const pressTab = (page, name) => page.getByRole('tab', { name, exact: true }).first().click();

test("a resident's daily tasks with the largest text on a small phone", async ({ page }) => {
  await openApp(page, 'resident2', '/my');
  await pressTab(page, t('common.textSizes.largest'));
  await captureScreen(page, 'large-setting');

  await pressTab(page, t('common.tabs.home'));
  await captureScreen(page, 'large-home');
  await pressButton(page, t('doors.status.idle'));
  await captureScreen(page, 'large-door');
  await page.getByRole('dialog').getByRole('button').last().click();

  await pressButton(page, /[₩원]/);
  await captureScreen(page, 'large-fees');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('votes.title'));
  await getVisibleText(page, /재활용품/).click();
  await getVisibleText(page, '매주 일요일').click();
  await captureScreen(page, 'large-ballot');
  await pressButton(page, t('votes.submit'));
  await captureScreen(page, 'large-ballot-confirmation');

  await page.goto('/visitors/new');
  await page.getByRole('button').last().click();
  await captureScreen(page, 'large-form-error');
  await page.getByRole('textbox').first().fill('12가 3456');
  await pressButton(page, t('parking.fields.visitDate'));
  await captureScreen(page, 'large-calendar');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'large-discard');
  await pressButton(page, t('common.discard'));

  await pressTab(page, t('common.tabs.community'));
  await expect(getVisibleText(page, t('common.tabs.community')).first()).toBeVisible();
  await captureScreen(page, 'large-community');
  await setOnline(page, false);
  await captureScreen(page, 'large-offline');
});
