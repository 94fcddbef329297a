import { readFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { createUser, logIn } from '../support/api';
import { openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { createApplicant, createEmptyComplex, createResident, findUnitPath } from '../support/members';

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
});

test('household actions', async ({ page }) => {
  await openApp(page, 'manager', await findUnitPath('101-1203'));
  await pressButton(page, /010-/);
  await captureScreen(page, 'office-member-actions');
  await pressButton(page, t('households.memberMoveOut'));
  await page.getByRole('radio', { name: t('households.timings.date') }).click();
  await captureScreen(page, 'office-move-out-date');
});

test('household whose members have left', async ({ page }) => {
  await (await createResident('105', '101')).post('/me/move-out');
  await openApp(page, 'manager', await findUnitPath('105-101'));
  await captureScreen(page, 'office-unit-former-members');
  await pressButton(page, t('households.invite'));
  await pressButton(page, t('common.continue'));
  await page.getByRole('button', { name: t('invitations.copy') }).waitFor();
  await captureScreen(page, 'office-household-code');
  const download = page.waitForEvent('download');
  await pressButton(page, t('invitations.print'));
  await page.setContent(await readFile(await (await download).path(), 'utf8'));
  await page.pdf({ path: 'output/screenshots/invitation-letter.pdf', preferCSSPageSize: true });
});

test('empty complex', async ({ page }) => {
  const manager = await createEmptyComplex('새봄마을 2단지');
  await openApp(page, manager);
  await page.getByRole('heading', { name: t('office.setup.title') }).waitFor();
  await captureScreen(page, 'office-checklist');
  await pressButton(page, t('office.setup.invitations'));
  await captureScreen(page, 'office-invitations-without-units');
  await manager.post('/unit-grids', { buildings: ['201'], floorCount: 2, lineCount: 2 });
  await pressButton(page, t('common.back'));
  await page.getByText(t('office.setup.done')).waitFor();
  await captureScreen(page, 'office-checklist-progress');
});

test('setup screens', async ({ page }) => {
  await openApp(page, 'manager', '/manager/invitations');
  await pressButton(page, `${t('common.building')}, ${t('common.choose')}`);
  await pressButton(page, t('common.buildingName', { building: '105' }));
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

  await page.goto('/manager/staff');
  await pressButton(page, t('office.staff.invite'));
  await pressButton(page, t('office.staff.duties.guard'));
  await page.getByRole('button', { name: t('invitations.copy') }).waitFor();
  await captureScreen(page, 'office-staff-code');
});

test('rejected applicant', async ({ page }) => {
  const applicant = await createApplicant('105', '201');
  const { membership } = await applicant.get('/me');
  const reason = '입주자 명부에서 이름을 찾지 못했어요. 호수를 확인해 주세요.';
  await (await logIn('manager')).post(`/members/${membership.id}/rejection`, { reason });
  await openApp(page, applicant);
  await captureScreen(page, 'waiting-rejected');
});

test('approval before the move-in date', async ({ page, browser }) => {
  const moveInDate = new Date(Date.now() + 45 * 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  const applicant = await createApplicant('105', '301', undefined, { moveInMonth: moveInDate.slice(0, 7) });
  const { membership } = await applicant.get('/me');
  await openApp(page, 'manager', `/manager/members/${membership.id}`);
  await captureScreen(page, 'office-approval-planned');
  await pressButton(page, t('members.reject'));
  await captureScreen(page, 'office-rejection');

  await (await logIn('manager')).post(`/members/${membership.id}/approval`, { household: 'new', moveInDate });
  const memberPage = await browser.newPage();
  await openApp(memberPage, applicant);
  await captureScreen(memberPage, 'home-incoming');
  await captureRoutes(memberPage, { 'account-household-incoming': '/account/household' });
  await memberPage.close();
});

test('invitation with a wrong code', async ({ page }) => {
  await openApp(page, await createUser(), '/invitation?code=AAAA-AAAA-AAAA');
  await page.getByRole('textbox', { name: t('join.name') }).fill('김새봄');
  await page.getByRole('textbox', { name: t('join.phone') }).fill('010-0000-0001');
  await pressButton(page, t('join.redeem'));
  await page.getByText(t('common.fixFields', { count: 1 })).waitFor();
  await captureScreen(page, 'account-invitation-error');
});

test('password reset code', async ({ page }) => {
  await openApp(page, undefined, '/reset-password');
  await page.getByRole('textbox').fill('nobody@example.test');
  await pressButton(page, t('auth.reset.sendCode'));
  await page.getByRole('textbox', { name: t('auth.reset.code') }).waitFor();
  await captureScreen(page, 'reset-password-code');
});
