import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureScreen, t } from '../support/capture';
import { createResident } from '../support/members';

async function capturePlateCheck(page, name, plate) {
  await page.goto(`/plate-check?plate=${plate}`);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, name);
}

test('visitor form errors', async ({ page }) => {
  await openApp(page, 'resident', '/visitors/new');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('parking.visitors.register'), exact: true }).click();
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'parking-visitor-errors');
});

test('parking screens of a new household', async ({ page }) => {
  await openApp(page, await createResident('107', '301'), '/parking');
  await captureScreen(page, 'parking-empty');
  await capturePlateCheck(page, 'parking-check-resident', '271소5048');
  await capturePlateCheck(page, 'parking-check-resident-unknown', '77버9140');
  await page.goto('/vehicles/new');
  await page.getByRole('textbox', { name: t('parking.fields.plate') }).fill('271소5048');
  await page.getByRole('button', { name: t('parking.vehicles.register') }).click();
  await expect(getVisibleText(page, t('parking.claims.offerTitle'))).toBeVisible();
  await captureScreen(page, 'parking-vehicle-conflict');
});

test('an overstay', async ({ page }) => {
  const guard = await logIn('guard');
  const [overstay] = (await guard.get('/visitor-passes?filter=overstay')).items;
  await openApp(page, guard, `/visitors/${overstay.id}`);
  await captureScreen(page, 'parking-overstay');
  await capturePlateCheck(page, 'parking-check-overstay', overstay.plate);
});

test('plate check screens', async ({ page }) => {
  await openApp(page, 'guard', '/plate-check');
  await page.getByRole('textbox').fill('2091');
  await captureScreen(page, 'parking-check-candidates');
  await capturePlateCheck(page, 'parking-check-registered', '152머7315');
  await capturePlateCheck(page, 'parking-check-visitor', '57오1834');
  await capturePlateCheck(page, 'parking-check-unknown', '77버9140');
  await capturePlateCheck(page, 'parking-check-left', '118호2746');
  await capturePlateCheck(page, 'parking-check-misread', '48나2091');
});

test('fee tiers', async ({ page }) => {
  await openApp(page, 'manager', '/manager/parking/settings');
  await getVisibleText(page, t('parkingStaff.settings.modes.tiers.label')).click();
  await captureScreen(page, 'parking-settings-tiers');
});

test('gate camera screens', async ({ page }) => {
  const manager = await logIn('manager');
  await openApp(page, manager, '/manager/parking/cameras/new');
  await page.getByRole('textbox').fill('후문 입구');
  await page.getByRole('button', { name: t('parkingStaff.cameras.submit') }).click();
  await expect(getVisibleText(page, t('parkingStaff.cameras.secretTitle'))).toBeVisible();
  await captureScreen(page, 'parking-camera-secret');
  const camera = (await manager.get('/gate-cameras')).items.find(({ name }) => name === '후문 입구');
  await manager.send('DELETE', `/gate-cameras/${camera.id}`);
});
