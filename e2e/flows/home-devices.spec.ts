import { expect, test } from '@playwright/test';

import { runDevAction, setDevSwitch } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createResidentWithDevices } from '../support/entry';
import { createResident } from '../support/members';

test.afterEach(() => setDevSwitch('home-device-no-confirmation', false));

test('acceptance check 10: an unconfirmed light shows pending, then failed and off', async ({ page }) => {
  await setDevSwitch('home-device-no-confirmation', true);
  await openApp(page, await createResidentWithDevices('1001'), '/home-devices');
  const light = page.getByRole('switch', { name: '거실 조명' });

  await light.click();

  await expect(light).toContainText('Pending');
  await expect(light).toContainText('Failed · Off');
  await expect(light).not.toBeChecked();
});

test('a change at the wall appears live', async ({ page }) => {
  const socket = page.waitForEvent('websocket').then((connection) => connection.waitForEvent('framereceived'));
  await openApp(page, await createResidentWithDevices('1002'), '/home-devices');
  const light = page.getByRole('switch', { name: '거실 조명' });
  await socket;
  await expect(light).not.toBeChecked();

  await runDevAction('home-device-wall-switch', { unit: '106-1002', device: '거실 조명', on: true });

  await expect(light).toBeChecked();
});

test('a resident turns everything off', async ({ page }) => {
  const resident = await createResidentWithDevices('1003');
  await runDevAction('home-device-wall-switch', { unit: '106-1003', on: true });
  await openApp(page, resident, '/home-devices');

  await page.getByRole('button', { name: 'Turn everything off' }).click();
  await page.getByRole('button', { name: 'Turn off', exact: true }).click();

  await expect(getVisibleText(page, 'Everything is off')).toBeVisible();
  expect((await resident.get('/home-devices')).items.map(({ on }) => on)).toEqual([false, false]);
});

test('a manager adds a device to one unit', async ({ page }) => {
  const resident = await createResident('106', '1004');
  await openApp(page, 'manager', '/manager/home-devices');
  await page.getByRole('button', { name: 'Add devices' }).click();
  await page.getByRole('button', { name: 'Building, Choose' }).click();
  await page.getByRole('button', { name: 'Bldg 106' }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('1004');
  await page.getByRole('radio', { name: 'Plug' }).click();
  await page.getByRole('textbox', { name: 'Room' }).fill('서재');
  await page.getByRole('textbox', { name: 'Name' }).fill('책상 콘센트');

  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(getVisibleText(page, 'Added 1 device')).toBeVisible();
  expect((await resident.get('/home-devices')).items).toMatchObject([{ room: '서재', type: 'plug' }]);
});

test('a manager exports the topics for the installer', async ({ page }) => {
  await openApp(page, 'manager', '/manager/home-devices');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export the installer’s list' }).click();

  expect((await download).suggestedFilename()).toBe('home-devices.xlsx');
});
