import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/logins';
import { createUser, logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createApplicant, createEmptyComplex, createResident, findUnitPath } from '../support/members';

test('a moved-out household loses its open app at once', async ({ page, browser }) => {
  await openApp(page, await createResident('104', '101'));
  await expect(page.getByRole('heading', { name: '104-101' })).toBeVisible();
  const managerPage = await browser.newPage();
  await openApp(managerPage, 'manager', await findUnitPath('104-101'));

  await managerPage.getByRole('button', { name: 'Move the household out' }).click();
  await managerPage.getByRole('button', { name: 'Move out', exact: true }).click();
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Move out' }).click();

  await expect(page.getByRole('heading', { name: 'Join Complex' })).toBeVisible();
  await expect(getVisibleText(managerPage, 'No members yet')).toBeVisible();
  await managerPage.close();
});

test('the code of a printed letter verifies a new account', async ({ page, browser }) => {
  const managerPage = await browser.newPage();
  await openApp(managerPage, 'manager', await findUnitPath('104-201'));
  await managerPage.getByRole('button', { name: 'Create an invitation code' }).click();
  await managerPage.getByRole('button', { name: 'Continue' }).click();
  const download = managerPage.waitForEvent('download');
  await managerPage.getByRole('button', { name: 'Save or print as PDF' }).click();
  const [code] = (await readFile(await (await download).path(), 'utf8')).match(/[A-Z2-7]{4}-[A-Z2-7]{4}-[A-Z2-7]{4}/);
  await managerPage.close();

  await openApp(page, await createUser(), `/invitation?code=${code}`);
  await page.getByRole('textbox', { name: 'Name' }).fill('김새봄');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('010-0000-0001');
  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(page.getByRole('heading', { name: '104-201' })).toBeVisible();
});

test('bulk approval verifies the selected applicants', async ({ page }) => {
  const applicants = [await createApplicant('104', '301'), await createApplicant('104', '302')];
  await openApp(page, 'manager', '/manager/members');
  await page.getByRole('searchbox').fill('104-30');
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toHaveCount(2);

  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Approve 2' }).click();

  await expect(getVisibleText(page, '2 approved')).toBeVisible();
  for (const applicant of applicants) expect((await applicant.get('/me')).access).toBe('resident');
});

test('an imported file changes a unit after its preview', async ({ page }) => {
  await openApp(page, 'manager', '/manager/units/import');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a file/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'units.csv', mimeType: 'text/csv', buffer: Buffer.from('동,호,면적\n104동,0401호,101.5\n') });

  await page.getByRole('button', { name: 'Check the file' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(getVisibleText(page, /no new units/)).toBeVisible();
  expect((await (await logIn('manager')).get('/units?search=104-401')).items[0].area).toBe(101.5);
});

test('deleting the account signs out', async ({ page }) => {
  const resident = await createResident('104', '501');
  await openApp(page, resident, '/account/delete');

  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page).toHaveURL(/introduction|sign-in/);
  await expect(resident.get('/me')).rejects.toThrow('401');
});

test('a picked photo becomes the profile photo', async ({ page }) => {
  const resident = await createResident('104', '601');
  await openApp(page, resident, '/account/profile');
  await page.getByRole('button', { name: 'Change photo' }).click();
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await page.getByRole('button', { name: 'Library' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Continue' }).click();
  await (await chooser).setFiles(photo);

  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  expect((await resident.get('/me')).photoUrl).toMatch(/^\/media\//);
});

test('the checklist leads an empty complex to its first resident', async ({ page }) => {
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  await openApp(page, await createEmptyComplex('새봄마을 1단지'));

  await pressButton(/Add your units/);
  await pressButton('Add units');
  await pressButton(/Generate units/);
  await page.getByRole('textbox', { name: 'Buildings' }).fill('201');
  await page.getByRole('textbox', { name: 'Top floor' }).fill('2');
  await page.getByRole('textbox', { name: 'Units per floor' }).fill('2');
  await pressButton('Generate');
  await expect(getVisibleText(page, '201-101')).toBeVisible();
  await pressButton('Back');
  await pressButton(/Enter the office phone/);
  await page.getByRole('textbox', { name: 'Phone number' }).fill('031-000-0000');
  await pressButton('Save');
  await pressButton(/Invite residents/);
  await pressButton('Building, Choose');
  await pressButton('Bldg 201');
  await pressButton('Create letters');
  const code = await getVisibleText(page, /^[A-Z2-7]{4}-[A-Z2-7]{4}-[A-Z2-7]{4}$/)
    .first()
    .textContent();
  const resident = await createUser();
  await resident.post('/me/invitation', { code, name: '김새봄', phone: '010-0000-0001' });
  await pressButton('Back');
  await pressButton('Back');

  expect((await resident.get('/me')).access).toBe('resident');
  await expect(page.getByRole('heading', { name: 'Management office' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Set up your complex' })).toBeHidden();
});
