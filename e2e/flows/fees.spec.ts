import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { buildFeeFile, chooseFeeFile, getEarlyMonth, publishFees, withdrawFees } from '../support/fees';
import { createResident } from '../support/members';

test('acceptance check 2: April at 230,000 after March at 200,000 shows +30,000 (+15.0%)', async ({ page }) => {
  const [manager, resident] = [await logIn('manager'), await createResident('105', '1101')];
  const [march, april] = [getEarlyMonth(3), getEarlyMonth(4)];
  await publishFees(manager, march, buildFeeFile([['1101', 50_000]]));
  await publishFees(manager, april, buildFeeFile([['1101', 80_000]]));

  await openApp(page, resident, `/fees/${march}`);
  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(getVisibleText(page, 'Apr fee')).toBeVisible();
  await expect(getVisibleText(page, '+30,000 (+15.0%)')).toBeVisible();
  await withdrawFees(manager, march);
  await withdrawFees(manager, april);
});

test('a manager excludes a bad row and publishes the rest', async ({ page }) => {
  const [manager, resident, month] = [await logIn('manager'), await createResident('105', '1102'), getEarlyMonth(6)];
  await openApp(page, manager, `/manager/fees/upload?month=${month}`);
  await chooseFeeFile(
    page,
    getVisibleText(page, 'Choose a file'),
    buildFeeFile([
      ['1102', 50_000],
      ['9901', 60_000],
    ]),
  );
  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(getVisibleText(page, 'Row 3 · 호')).toBeVisible();
  await page.getByRole('button', { name: 'Exclude', exact: true }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  await expect(getVisibleText(page, 'Published months')).toBeVisible();
  const { statements } = await resident.get('/fee-statements');
  expect(statements.map(({ summary }) => [summary.month, summary.total])).toEqual([[month, 200_000]]);
  await withdrawFees(manager, month);
});

test('a manager corrects a published month with a reason', async ({ page }) => {
  const [manager, resident, month] = [await logIn('manager'), await createResident('105', '1103'), getEarlyMonth(8)];
  await publishFees(manager, month, buildFeeFile([['1103', 50_000]]));
  await openApp(page, manager, `/manager/fees/months/${month}`);
  await page.getByRole('button', { name: 'Upload a correction' }).click();
  await chooseFeeFile(page, getVisibleText(page, 'Choose a file'), buildFeeFile([['1103', 40_000]]));
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('textbox').fill('난방 검침 오류');
  await page.getByRole('dialog').getByRole('button', { name: 'Publish' }).click();

  await expect(page).toHaveURL(/\/manager\/fees$/);
  expect((await resident.get('/fee-statements')).statements[0]).toMatchObject({
    summary: { total: 190_000, corrected: true },
    correctionReason: '난방 검침 오류',
  });
  await withdrawFees(manager, month);
});

test('a manager withdraws a month', async ({ page }) => {
  const [manager, month] = [await logIn('manager'), getEarlyMonth(10)];
  await publishFees(manager, month, buildFeeFile([['1104', 50_000]]));
  await openApp(page, manager, `/manager/fees/months/${month}`);

  await page.getByRole('button', { name: 'Withdraw this month' }).click();
  await page.getByRole('textbox').fill('다른 달 파일');
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(getVisibleText(page, 'Withdrawn')).toBeVisible();
  expect((await manager.get('/unit-fees?building=105&number=1104')).statements).toEqual([]);
});

test('earlier statements are readable offline', async ({ page }) => {
  await openApp(page, 'resident', '/fees');
  await expect(page).toHaveURL(/\/fees\/\d{4}-\d{2}$/);

  await setOnline(page, false);
  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(getVisibleText(page, '₩200,000').first()).toBeVisible();
});

test('a statement older than the first twelve opens from the month list', async ({ page }) => {
  const { summary } = (await (await logIn('resident')).get('/fee-statements')).statements[12];
  await openApp(page, 'resident', '/fees');
  await expect(page).toHaveURL(/\/fees\/\d{4}-\d{2}$/);

  await page.getByRole('button', { name: 'Choose a month' }).click();
  await page.getByRole('button', { name: 'Earlier months' }).click();

  await expect(getVisibleText(page, `₩${summary.total.toLocaleString('en-US')}`).first()).toBeVisible();
  await expect(page).toHaveURL(`/fees/${summary.month}`);
});
