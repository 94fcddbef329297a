import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { getSeoulDate } from '../support/bookings';
import { captureScreen, t } from '../support/capture';

async function findDemoFacility(user) {
  return (await user.get('/facilities')).items.find(({ name }) => name === '필라테스');
}

test('facility screens of a resident', async ({ page }) => {
  const resident = await logIn('resident');
  await openApp(page, resident, '/facilities?tab=history');
  await captureScreen(page, 'facilities-history');
  await page.getByRole('radio', { name: t('facilities.periods.past') }).click();
  await captureScreen(page, 'facilities-past');
  await page.goto(`/facilities/${(await findDemoFacility(resident)).id}`);
  await page.getByRole('tab').nth(1).click();
  await getVisibleText(page, '10:00 – 10:50').click();
  await captureScreen(page, 'facility');
  await getVisibleText(page, '19:00 – 19:50').click();
  await page.getByRole('button', { name: t('facilities.bookOrWait', { time: '19:00' }) }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'facility-full');
});

test('attendance', async ({ page }) => {
  const manager = await logIn('manager');
  const { id } = await findDemoFacility(manager);
  const { items } = await manager.get(`/facilities/${id}/sessions?firstDate=${getSeoulDate(-1)}`);
  await openApp(page, manager, `/manager/sessions/${items[1].id}`);
  await captureScreen(page, 'session-attendance');
});

test('a filled move request', async ({ page }) => {
  await openApp(page, 'resident', '/moves/new');
  await page
    .getByRole('radio', { name: new RegExp(t('moves.dayFree')) })
    .first()
    .click();
  await getVisibleText(page, t('calendar.blocks.am'), { exact: true }).click();
  await getVisibleText(page, t('moves.ladderTruck'), { exact: true }).click();
  await captureScreen(page, 'move-new-filled');
});
