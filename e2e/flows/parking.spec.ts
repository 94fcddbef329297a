import { expect, test } from '@playwright/test';

import { logIn, runDevAction } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createResident } from '../support/members';

function createPassForToday(resident, plate) {
  const visitDate = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Seoul' });
  return resident.post('/visitor-passes', { plate, visitDate, nights: 1 });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function submitPlate(page, plate, buttonName) {
  await page.getByRole('textbox', { name: 'Plate number' }).fill(plate);
  await pressButton(page, buttonName);
}

test('acceptance check 5: a second vehicle makes the monthly parking fee 20,000', async ({ page }) => {
  const resident = await createResident('107', '101');
  await resident.post('/vehicles', { plate: '107가0101' });
  await openApp(page, resident, '/parking');
  await expect(getVisibleText(page, '1 of 1 free slot')).toBeVisible();

  await pressButton(page, 'Add');
  await expect(getVisibleText(page, 'The monthly fee becomes ₩20,000')).toBeVisible();
  await submitPlate(page, '107나 0101', 'Add vehicle');

  await expect(getVisibleText(page, 'Monthly parking fee').locator('..')).toContainText('₩20,000');
});

test('acceptance check 6: the plate "12가 3456" with a pass for today is a visitor', async ({ page }) => {
  await createPassForToday(await createResident('107', '102'), '12가3456');
  await openApp(page, 'manager', '/plate-check');

  await submitPlate(page, '12가 3456', 'Check');

  await expect(page.getByRole('status').getByText('Visitor', { exact: true })).toBeVisible();
});

test('a registered visitor is shown inside when the gate reports the entry', async ({ page }) => {
  await openApp(page, await createResident('107', '103'), '/parking');
  await pressButton(page, 'Register a visitor');
  await submitPlate(page, '107다0103', 'Register');
  const card = page.getByRole('button', { name: /107다 0103/ });
  await expect(card).toContainText('Scheduled');

  await runDevAction('gate-event', { plate: '107다0103', direction: 'entry' });

  await expect(card).toContainText('Inside');
});

test('a resident edits and then cancels a pass', async ({ page }) => {
  const resident = await createResident('107', '104');
  await createPassForToday(resident, '107라0104');
  await openApp(page, resident, '/parking');
  await page.getByRole('button', { name: /107라 0104/ }).click();

  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: '3 nights' }).click();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /3 nights from/)).toBeVisible();
  await pressButton(page, 'Cancel pass');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel pass' }).click();

  await expect(getVisibleText(page, 'No visitors')).toBeVisible();
});

test('a guard admits an unknown car for a unit', async ({ page }) => {
  const resident = await createResident('107', '105');
  await openApp(page, 'guard', '/plate-check');
  await submitPlate(page, '107마0105', 'Check');

  await page.getByRole('button', { name: /Admit a visitor/ }).click();
  await pressButton(page, 'Building, Choose');
  await page.getByRole('button', { name: /Bldg 107/ }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('105');
  await pressButton(page, 'Admit visitor');

  await expect
    .poll(async () => (await resident.get('/visitor-passes')).items)
    .toMatchObject([{ plate: '107마0105', status: 'inside' }]);
});

test('a resident claims a taken plate and receives it after approval', async ({ page }) => {
  await (await createResident('107', '201')).post('/vehicles', { plate: '107바0201' });
  await openApp(page, await createResident('107', '202'), '/parking');
  await pressButton(page, 'Add');
  await submitPlate(page, '107바0201', 'Add vehicle');
  await pressButton(page, 'Ask the office');
  await expect(getVisibleText(page, 'Under review')).toBeVisible();
  const manager = await logIn('manager');
  const claim = (await manager.get('/vehicle-claims')).items.find(({ plate }) => plate === '107바0201');

  await manager.post(`/vehicle-claims/${claim.id}/decision`, { approved: true });

  await expect(page.getByRole('button', { name: /107바 0201/ })).toContainText('Free');
});

test("a manager sets a household's own terms", async ({ page }) => {
  await (await createResident('107', '203')).post('/vehicles', { plate: '107사0203' });
  await openApp(page, 'manager', '/manager/parking/households');
  await page.getByRole('searchbox').fill('107-203');
  await page.getByRole('button', { name: /107-203/ }).click();

  await pressButton(page, 'Change');
  await pressButton(page, 'Free slots, 1 vehicle');
  await pressButton(page, '0 vehicles');
  await page.getByRole('textbox', { name: 'Monthly fee per extra vehicle' }).fill('7000');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Monthly parking fee').locator('..')).toContainText('₩7,000');
});

test("a manager exports the month's charges", async ({ page }) => {
  await openApp(page, 'manager', '/manager/parking/charges');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Export spreadsheet');

  expect((await download).suggestedFilename()).toMatch(/^parking-\d{4}-\d{2}\.xlsx$/);
});

test('an unknown result opens the complaint route with the normalised plate', async ({ page }) => {
  await openApp(page, 'guard', '/plate-check');
  await submitPlate(page, '107아 0204', 'Check');

  await page.getByRole('button', { name: /Report illegal parking/ }).click();

  await expect(page).toHaveURL(`/complaints/new?plate=${encodeURIComponent('107아0204')}`);
});

test('a guard finds a visitor by three digits and records the entry and the exit', async ({ page }) => {
  await createPassForToday(await createResident('107', '205'), '107자8642');
  await openApp(page, 'guard', '/plate-check');
  await page.getByRole('textbox', { name: 'Plate number' }).fill('864');
  await page.getByRole('button', { name: /107자 8642/ }).click();

  await pressButton(page, 'Log entry');
  await pressButton(page, 'Record');
  await expect(getVisibleText(page, 'Inside')).toBeVisible();
  await pressButton(page, 'Log exit');
  await pressButton(page, 'Record');

  await expect(page.getByRole('status').getByText('Visitor, left')).toBeVisible();
});
