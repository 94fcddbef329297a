import { expect, test } from '@playwright/test';

import { getVisibleText, openApp } from '../support/app';

test('a resident reads a notice from Home', async ({ page }) => {
  await openApp(page, 'resident');

  await page.getByRole('button', { name: /저수조 청소로 단수돼요/ }).click();

  await expect(getVisibleText(page, /지하 저수조를 청소합니다/)).toBeVisible();
});
