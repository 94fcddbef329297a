import { expect, test } from '@playwright/test';

import { runDevAction, setDevSwitch } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureScreen, t } from '../support/capture';
import { createResidentWithDevices, ENTRY_PERMISSIONS, walkUpToDoor } from '../support/entry';
import { createResident } from '../support/members';

test.afterEach(async () => {
  await setDevSwitch('door-failure', false);
  await setDevSwitch('home-device-no-confirmation', false);
});

test('entry pass without location', async ({ page }) => {
  await openApp(page, 'resident', '/entry', { permissions: { location: 'denied', bluetooth: 'granted' } });
  await captureScreen(page, 'entry-location-denied');
  await page.goto('/');
  await page.getByRole('button', { name: t('doors.status.idle') }).click();
  await captureScreen(page, 'entry-confirm-sheet');
});

test('auto entry', async ({ page }) => {
  const resident = await createResident('106', '2001');
  await openApp(page, resident, '/entry', ENTRY_PERMISSIONS);
  await walkUpToDoor(page, resident, '106동 공동현관');
  await page.getByRole('button', { name: t('doors.status.idle') }).click();
  await captureScreen(page, 'entry-opened');
  await setDevSwitch('door-failure', true);
  await page.getByRole('switch', { name: t('doors.auto.title') }).click();
  await expect(page.getByRole('button', { name: t('doors.status.failed'), exact: true })).toBeVisible();
  await captureScreen(page, 'entry-failed');
  await page.getByRole('switch', { name: t('doors.handsFree.title') }).click();
  await captureScreen(page, 'entry-hands-free');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen(page, 'entry-home-failed');
  await page.goto('/home-devices');
  await captureScreen(page, 'home-devices-empty');
});

test('home device commands', async ({ page }) => {
  const resident = await createResidentWithDevices('2002');
  await runDevAction('home-device-wall-switch', { unit: '106-2002', device: '거실 난방', on: true });
  await setDevSwitch('home-device-no-confirmation', true);
  await openApp(page, resident, '/home-devices');
  await page.getByRole('button', { name: t('homeDevices.turnOff.action') }).click();
  await page.getByRole('button', { name: t('homeDevices.turnOff.confirm'), exact: true }).click();
  await expect(getVisibleText(page, t('homeDevices.turnOff.partial', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'home-devices-turn-off');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('switch', { name: '거실 조명' }).click();
  await captureScreen(page, 'home-devices-pending');
});

test('home device management', async ({ page }) => {
  await openApp(page, 'manager', '/manager/home-devices/new');
  await page.getByRole('button', { name: t('common.add'), exact: true }).click();
  await captureScreen(page, 'device-provision-errors');
  await page.goto('/manager/home-devices');
  await page.getByRole('searchbox').fill('101-1203');
  await expect(getVisibleText(page, /^madang\//).first()).toBeVisible();
  await captureScreen(page, 'device-inventory-unit');
});
