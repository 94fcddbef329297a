import { expect, test } from '@playwright/test';

import { readDevLog, setDevSwitch } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { ENTRY_PERMISSIONS, walkUpToDoor } from '../support/entry';
import { createResident } from '../support/members';

test.afterEach(() => setDevSwitch('door-failure', false));

async function listAttempts(resident) {
  return (await resident.get('/me/access-log')).items.map(({ method, result }) => `${method} ${result}`);
}

test('a resident confirms the door on Home, and the elevator is called', async ({ page }) => {
  await openApp(page, await createResident('106', '1201'));

  await page.getByRole('button', { name: /Open door/ }).click();
  await page.getByRole('button', { name: 'Open 106동 공동현관' }).click();

  await expect(getVisibleText(page, /Elevator called for floor 12/)).toBeVisible();
  expect((await readDevLog('door-commands')).at(-1).Floor).toBe(12);
});

test('a failed opening shows "Tap to open", and one tap retries it', async ({ page }) => {
  const resident = await createResident('106', '1202');
  await setDevSwitch('door-failure', true);
  await openApp(page, resident);
  await page.getByRole('button', { name: /Open door/ }).click();
  await page.getByRole('button', { name: 'Open 106동 공동현관' }).click();
  await expect(getVisibleText(page, 'Tap to open')).toBeVisible();
  await setDevSwitch('door-failure', false);

  await page.getByRole('button', { name: /Tap to open/ }).click();

  await expect.poll(() => listAttempts(resident)).toEqual(['manual opened', 'manual failed']);
});

test('acceptance check 7: with location denied, auto entry is disabled and manual open works', async ({ page }) => {
  await openApp(page, await createResident('106', '701'), '/entry', { permissions: { location: 'denied' } });

  await expect(page.getByRole('switch', { name: 'Auto entry' })).toBeDisabled();
  await expect(getVisibleText(page, 'Auto entry needs the precise location permission')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await page.getByRole('button', { name: 'Open door' }).click();

  await expect(getVisibleText(page, 'Elevator called for floor 7')).toBeVisible();
});

test('auto entry opens the door on walking up, and the history lists it', async ({ page }) => {
  const resident = await createResident('106', '702');
  await openApp(page, resident, '/entry', ENTRY_PERMISSIONS);
  await page.getByRole('switch', { name: 'Auto entry' }).click();

  await walkUpToDoor(page, resident, '106동 공동현관');

  await expect.poll(() => listAttempts(resident)).toEqual(['auto opened']);
  await page.goto('/entry/history');
  await expect(getVisibleText(page, /· Auto$/)).toBeVisible();
});

test('a manager adds, tests and disables a door', async ({ page }) => {
  const resident = await createResident('106', '703');
  const listDoorNames = async () => (await resident.get('/doors')).items.map(({ name }) => name);
  await openApp(page, 'manager', '/manager/doors');
  await page.getByRole('button', { name: 'Add a device' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('106동 지하 출입구');
  await page.getByRole('button', { name: 'Building, Common' }).click();
  await page.getByRole('button', { name: 'Bldg 106' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(listDoorNames).toContain('106동 지하 출입구');

  await page.getByRole('radio', { name: /^Offline/ }).click();
  await page.getByRole('button', { name: /106동 지하 출입구/ }).click();
  await page.getByRole('button', { name: 'Test open' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(getVisibleText(page, 'The device confirmed the command')).toBeVisible();

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('switch', { name: 'Enabled' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(listDoorNames).not.toContain('106동 지하 출입구');
});

test('a manager finds the attempts of one unit in the access log', async ({ page }) => {
  const resident = await createResident('106', '704');
  await resident.post(`/doors/${(await resident.get('/doors')).items[0].id}/open`, { method: 'manual' });
  await openApp(page, 'manager', '/manager/access-log');

  await page.getByRole('searchbox').fill('106동 704호');

  await expect(getVisibleText(page, 'Opened', { exact: true })).toHaveCount(1);
  await expect(getVisibleText(page, /106-704 홍길동/)).toBeVisible();
});
