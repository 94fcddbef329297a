import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { createResident } from '../support/members';

async function capturePlateCheck(page, name, plate) {
  await page.goto(`/plate-check?plate=${plate}`);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, name);
}

test('resident parking screens', async ({ page }) => {
  const resident = await logIn('resident');
  const [inside, repeating] = (await resident.get('/visitor-passes')).items;
  await openApp(page, resident);
  await captureRoutes(page, {
    parking: '/parking',
    'parking-vehicle-new': '/vehicles/new',
    'parking-visitor-new': '/visitors/new',
    'parking-visitor': `/visitors/${inside.id}`,
    'parking-visitor-repeating': `/visitors/${repeating.id}`,
    'parking-visitor-edit': `/visitors/${repeating.id}/edit`,
    'parking-records': '/gate-records',
  });
});

test('parking screens of a new household', async ({ page }) => {
  await openApp(page, await createResident('107', '301'), '/parking');
  await captureScreen(page, 'parking-empty');
  await capturePlateCheck(page, 'parking-check-resident', '271소5048');
  await page.goto('/vehicles/new');
  await page.getByRole('textbox', { name: t('parking.fields.plate') }).fill('271소5048');
  await page.getByRole('button', { name: t('parking.vehicles.register') }).click();
  await expect(getVisibleText(page, t('parking.claims.offerTitle'))).toBeVisible();
  await captureScreen(page, 'parking-vehicle-conflict');
});

test('guard parking screens', async ({ page }) => {
  const guard = await logIn('guard');
  const [overstay] = (await guard.get('/visitor-passes?filter=overstay')).items;
  await openApp(page, guard);
  await captureRoutes(page, {
    'parking-staff': '/parking',
    'parking-overstay': `/visitors/${overstay.id}`,
    'parking-unannounced': '/visitors/unannounced',
    'parking-records-staff': '/gate-records',
  });
});

test('plate check screens', async ({ page }) => {
  await openApp(page, 'guard', '/plate-check');
  await page.getByRole('textbox').fill('2091');
  await captureScreen(page, 'parking-check-candidates');
  await capturePlateCheck(page, 'parking-check-registered', '152머7315');
  await capturePlateCheck(page, 'parking-check-visitor', '57오1834');
  await capturePlateCheck(page, 'parking-check-unknown', '77버9140');
  await capturePlateCheck(page, 'parking-check-left', '118호2746');
});

test('parking management screens', async ({ page }) => {
  const manager = await logIn('manager');
  const [household] = (await manager.get('/household-parking?search=101-1203')).items;
  await openApp(page, manager);
  await captureRoutes(page, {
    'parking-manage': '/manager/parking',
    'parking-households': '/manager/parking/households',
    'parking-household': `/manager/parking/households/${household.id}`,
    'parking-household-terms': `/manager/parking/households/${household.id}/terms`,
    'parking-household-vehicle': `/manager/parking/households/${household.id}/vehicle`,
    'parking-claims': '/manager/parking/claims',
    'parking-charges': '/manager/parking/charges',
    'parking-settings': '/manager/parking/settings',
  });
  await getVisibleText(page, t('parking.settings.modes.tiers.label')).click();
  await captureScreen(page, 'parking-settings-tiers');
});

test('gate camera screens', async ({ page }) => {
  const manager = await logIn('manager');
  await openApp(page, manager);
  await captureRoutes(page, {
    'parking-cameras': '/manager/parking/cameras',
    'parking-camera-new': '/manager/parking/cameras/new',
  });
  await page.getByRole('textbox').fill('후문 입구');
  await page.getByRole('button', { name: t('parking.cameras.submit') }).click();
  await expect(getVisibleText(page, t('parking.cameras.secretTitle'))).toBeVisible();
  await captureScreen(page, 'parking-camera-secret');
  const camera = (await manager.get('/gate-cameras')).items.find(({ name }) => name === '후문 입구');
  await manager.send('DELETE', `/gate-cameras/${camera.id}`);
});
