import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { buildFeeFile, getEarlyMonth, previewFees, publishFees, withdrawFees } from '../support/fees';
import { createResident } from '../support/members';

test('resident fee screens', async ({ page }) => {
  await openApp(page, 'resident', '/fees');
  await page.waitForURL(/\/fees\/\d/);
  await captureScreen(page, 'fees');
  await getVisibleText(page, t('fees.certificate.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'fees-payment');
  await page.getByRole('button', { name: t('fees.chooseMonth') }).click();
  await captureScreen(page, 'fees-month-sheet');
  await captureRoutes(page, {
    'fees-certificate': '/fees/certificate',
    'fees-missing-month': `/fees/${getEarlyMonth(1)}`,
  });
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

test('manager fee screens', async ({ page }) => {
  const manager = await logIn('manager');
  const { month } = (await manager.get('/fee-months')).items[0];
  const { households } = await manager.get('/unit-fees?building=102&number=501');
  await openApp(page, manager, '/manager/fees');
  await captureRoutes(page, {
    'manager-fees': '/manager/fees',
    'manager-fees-upload': '/manager/fees/upload',
    'manager-fees-lookup': '/manager/fees/lookup',
    'manager-fees-unit': '/manager/fees/unit?building=102&number=501',
    'manager-fees-certificate': `/manager/fees/certificates/${households[0].id}`,
    'manager-fees-month': `/manager/fees/months/${month}`,
  });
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
  await openApp(page, manager, '/manager/fees');
  await captureRoutes(page, {
    'manager-fees-errors': `/manager/fees/imports/${invalid.id}`,
    'manager-fees-columns': `/manager/fees/imports/${valid.id}/columns`,
    'manager-fees-preview': `/manager/fees/imports/${valid.id}`,
  });
  await page.getByRole('button', { name: t('feeImports.publish') }).click();
  await captureScreen(page, 'manager-fees-publish');
});
