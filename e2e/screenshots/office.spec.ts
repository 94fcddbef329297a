import { test } from '@playwright/test';

import { createUser } from '../support/api';
import { openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { findUnitPath } from '../support/members';
import { API_URL } from '../support/ports';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function previewFile(page, content) {
  await page.goto('/manager/units/import');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, t('spreadsheet.chooseFile'));
  await (await chooser).setFiles({ name: '세대현황.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await pressButton(page, t('units.import.check'));
  await page.getByRole('heading', { name: t('units.import.previewTitle') }).waitFor();
}

test('member and household screens', async ({ page }) => {
  await openApp(page, 'manager', '/manager/members');
  await captureScreen(page, 'office-requests');
  await pressButton(page, t('members.select'));
  await pressButton(page, t('members.selectAll'));
  await captureScreen(page, 'office-bulk-approval');
  await pressButton(page, t('members.stopSelecting'));
  await pressButton(page, /한지우/);
  await page.getByRole('radio', { name: t('members.choices.new') }).click();
  await captureScreen(page, 'office-approval');
  await pressButton(page, t('common.back'));
  await page.getByRole('radio', { name: t('members.statuses.verified') }).click();
  await captureScreen(page, 'office-members');

  await page.goto(await findUnitPath('101-1203'));
  await captureScreen(page, 'office-unit');
  const links = {
    'office-move-out': t('households.moveOut'),
    'office-transfer': t('households.transfer'),
    'office-move-in': new RegExp(`${t('households.moveIn')}.*20`),
    'office-unit-edit': t('units.editTitle'),
  };
  for (const [name, label] of Object.entries(links)) {
    await pressButton(page, label);
    await captureScreen(page, name);
    await pressButton(page, t('common.back'));
  }
});

test('setup screens', async ({ page }) => {
  await openApp(page, 'manager');
  await captureRoutes(page, {
    'office-units': '/manager/units',
    'office-import': '/manager/units/import',
    'office-settings': '/manager/office',
    'office-audit': '/manager/audit',
    'office-invitations': '/manager/invitations',
  });
  await pressButton(page, `${t('common.building')}, ${t('common.choose')}`);
  await pressButton(page, t('common.buildingName', { building: '104' }));
  await pressButton(page, t('invitations.create'));
  await page.getByRole('button', { name: t('invitations.print') }).waitFor();
  await captureScreen(page, 'office-letters');

  await page.goto('/manager/units/generate');
  await page.getByRole('textbox').nth(0).fill('201~208');
  await page.getByRole('textbox').nth(1).fill('20');
  await page.getByRole('textbox').nth(2).fill('4');
  await captureScreen(page, 'office-generate');
  await previewFile(page, '동,호,면적,입주일\n201,101,84.97,2024-03-02\n,102,84.97,\n,1203,59.98,\n');
  await captureScreen(page, 'office-import-preview');
  await previewFile(page, '동,호,면적\n201,101,84.97\n201,0101,84.97\n201,102,확인중\n');
  await captureScreen(page, 'office-import-errors');

  await captureRoutes(page, { 'office-staff': '/manager/staff' });
  await pressButton(page, t('office.staff.invite'));
  await pressButton(page, t('office.staff.duties.guard'));
  await page.getByRole('button', { name: t('invitations.copy') }).waitFor();
  await captureScreen(page, 'office-staff-code');
});

test('account screens', async ({ page }) => {
  await openApp(page, 'resident');
  await captureRoutes(page, {
    'account-my': '/my',
    'account-profile': '/account/profile',
    'account-household': '/account/household',
    'account-move-in': '/account/move-in',
    'account-permissions': '/account/permissions',
    'account-devices': '/account/devices',
    'account-support': '/account/support',
    'account-support-new': '/account/support/new',
    'account-delete': '/account/delete',
    'account-delete-web': `${API_URL}/legal/account-deletion`,
  });
});

test('invitation screen', async ({ page }) => {
  await openApp(page, await createUser(), '/invitation');
  await captureScreen(page, 'account-invitation');
});
