import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { buildFeeFile, getEarlyMonth, previewFees, publishFees, withdrawFees } from '../support/fees';
import { createResident } from '../support/members';

test('resident fee screens', async ({ page }) => {
  await openApp(page, 'resident2', '/fees');
  await page.waitForURL(/\/fees\/\d/);
  await captureScreen(page, 'fees-arrears');
  await page.getByRole('button', { name: t('fees.chooseMonth') }).click();
  await captureScreen(page, 'fees-month-sheet');
  await captureRoutes(page, { 'fees-missing-month': `/fees/${getEarlyMonth(1)}` });
});

test('the printed certificate of five years', async ({ page }) => {
  const resident = await logIn('resident');
  const months = Array.from({ length: 61 }, (_, index) => ({
    month: new Date(Date.UTC(2021, 11 + index)).toISOString().slice(0, 7),
    amount: 124_300,
    partial: index === 0,
  }));
  const certificate = { ...(await resident.get('/fee-certificate')), months, total: 61 * 124_300 };
  await page.route('**/fee-certificate', (route) => route.fulfill({ json: certificate }));
  await openApp(page, resident, '/fees/certificate');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: t('fees.certificate.share') }).click();

  await page.setContent(await readFile(await (await download).path(), 'utf8'));
  const pdf = await page.pdf({
    path: `output/screenshots/${t('fees.certificate.title')}.pdf`,
    preferCSSPageSize: true,
  });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('empty and corrected fee screens', async ({ page }) => {
  const [manager, month] = [await logIn('manager'), getEarlyMonth(12)];
  await openApp(page, await createResident('105', '1201'), '/fees');
  await captureScreen(page, 'fees-empty');
  await publishFees(manager, month, buildFeeFile([['1201', 90_000]]));
  await publishFees(manager, month, buildFeeFile([['1201', 60_000]]), '난방 검침값을 바로잡았어요');
  await page.waitForURL(/\/fees\/\d/);
  await captureScreen(page, 'fees-corrected');
  await withdrawFees(manager, month);
});

test('fee withdrawal', async ({ page }) => {
  const manager = await logIn('manager');
  const { month } = (await manager.get('/fee-months')).items[0];
  await openApp(page, manager, `/manager/fees/months/${month}`);
  await page.getByRole('button', { name: t('feeImports.withdraw') }).click();
  await captureScreen(page, 'manager-fees-withdraw');
});

test('fee import screens', async ({ page }) => {
  const manager = await logIn('manager');
  const { month } = (await manager.get('/fee-months')).items[0];
  const validFile = buildFeeFile([
    ['303', 480_000],
    ['304', 52_000],
  ]);
  const valid = await previewFees(manager, month, validFile);
  const invalid = await previewFees(
    manager,
    month,
    `${validFile}\n105,9901,1,1,1,3\n105,305,1,확인중,1,3\n105,401,130000,20000,500,150000`,
  );
  await openApp(page, manager, `/manager/fees/imports/${invalid.id}`);
  await page
    .getByRole('button', { name: t('feeImports.exclude'), exact: true })
    .first()
    .click();
  await getVisibleText(page, t('feeImports.excludedHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'manager-fees-errors');
  await page.goto(`/manager/fees/imports/${valid.id}`);
  await page.getByRole('button', { name: t('feeImports.publish') }).click();
  await captureScreen(page, 'manager-fees-publish');
});
