import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { callFromIntercom, closePhones, expectMediaReceived, getStaffOnDuty, openPhone } from '../support/calls';
import { captureScreen, t } from '../support/capture';
import { API_URL } from '../support/ports';

test.afterEach(({ browser }) => closePhones(browser));

const getButton = (page, key) => page.getByRole('button', { name: t(key), exact: true });

async function capturePhase(page, phase) {
  await expect(getVisibleText(page, t(`calls.phases.${phase}`), { exact: true }).last()).toBeVisible({
    timeout: 60_000,
  });
  await captureScreen(page, `call-${phase}`);
}

test('an intercom secret', async ({ page }) => {
  await openApp(page, 'manager', '/manager/intercoms');
  await page.getByRole('button', { name: /^103/ }).click();
  await getButton(page, 'calls.intercoms.issue').click();
  await expect(getButton(page, 'calls.intercoms.copy')).toBeVisible();
  await captureScreen(page, 'intercom-secret');
  const manager = await logIn('manager');
  const { id } = (await manager.get('/intercoms')).items.find(({ building }) => building === '103');
  await manager.send('DELETE', `/intercoms/${id}/secret`);
});

test('calls that do not connect', async ({ browser }) => {
  const staff = await logIn(await getStaffOnDuty());
  const page = await openPhone(browser, 'resident', '/calls', {
    permissions: { microphone: 'denied', camera: 'denied' },
  });
  const getRingingPath = async () => `/calls/${(await staff.get('/incoming-call')).call.id}`;
  await captureScreen(page, 'calls');

  await getButton(page, 'calls.video').click();
  await capturePhase(page, 'outgoing');
  await staff.post(`${await getRingingPath()}/decline`);
  await capturePhase(page, 'declined');

  await getButton(page, 'calls.callAgain').click();
  await expect(getButton(page, 'calls.hangUp')).toBeVisible();
  const acceptedPath = await getRingingPath();
  await staff.post(`${acceptedPath}/accept`);
  await capturePhase(page, 'connecting');
  await staff.post(`${acceptedPath}/end`, { failed: true });
  await capturePhase(page, 'failed');

  const { call } = await staff.post('/calls', { id: randomUUID(), video: false, building: '102', number: '1802' });
  await getButton(page, 'calls.callAgain').click();
  await capturePhase(page, 'busy');
  await staff.post(`/calls/${call.id}/end`, { failed: false });

  await getButton(page, 'calls.callAgain').click();
  await capturePhase(page, 'unanswered');
});

test('a video call', async ({ browser }) => {
  const resident = await openPhone(browser, 'resident', '/', { permissions: {} });
  const staff = await openPhone(browser, 'manager', '/calls/household?building=101&number=1203');
  await staff.getByRole('radio', { name: t('calls.video') }).click();
  await getButton(staff, 'calls.household.submit').click();
  await expect(getButton(resident, 'calls.accept')).toBeVisible();
  await captureScreen(resident, 'call-incoming');
  await getButton(resident, 'calls.accept').click();
  await expectMediaReceived(resident, 'video');
  await capturePhase(resident, 'connected');
  await staff.close();
  await capturePhase(resident, 'reconnecting');
  await getButton(resident, 'calls.hangUp').click();
  await expect.poll(async () => (await (await logIn('resident')).get('/calls')).items[0].status).not.toBe('active');
});

test('an intercom call', async ({ browser }) => {
  const resident = await openPhone(browser, 'resident', '/');
  const intercom = await callFromIntercom(browser, API_URL, '1203');
  await getButton(resident, 'calls.accept').click();
  await expectMediaReceived(resident, 'video');
  await getButton(resident, 'calls.door.open').click();
  await captureScreen(resident, 'call-intercom');
  await getButton(resident, 'calls.hangUp').click();
  await expect(intercom.getByRole('status')).toHaveText('ended');
});
