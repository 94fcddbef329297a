import { expect, test } from '@playwright/test';

import { logIn, readDevLog } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createResident } from '../support/members';

async function createResidentWithPhone(building, number) {
  const resident = await createResident(building, number);
  await resident.put('/me/push-token', { token: `phone-${building}-${number}`, platform: 'android', language: 'ko' });
}

test('acceptance check 9: a broadcast to building 102 is sent, and only its residents get the push', async ({
  page,
}) => {
  const text = '오늘 오후에 승강기 점검을 하겠습니다';
  expect([...text]).toHaveLength(20);
  await createResidentWithPhone('102', '2401');
  await createResidentWithPhone('103', '2401');
  await openApp(page, 'manager', '/manager/broadcasts/new');

  await page.getByRole('textbox', { name: 'Announcement' }).fill(text);
  await page.getByRole('button', { name: 'Preview the voice' }).click();
  await expect(page.getByRole('button', { name: 'Back 5 seconds' })).toBeEnabled();
  await page.getByRole('checkbox', { name: 'Bldg 102' }).click();
  await page.getByRole('button', { name: 'Send broadcast' }).click();
  await page.getByRole('button', { name: 'Send now' }).click();

  await expect(getVisibleText(page, 'Sent', { exact: true })).toBeVisible();
  const pushes = (await readDevLog('pushes')).filter((push) => push.body === text);
  const tokens = pushes.flatMap((push) => push.devices.map((device) => device.token));
  expect(tokens).toContain('phone-102-2401');
  expect(tokens).not.toContain('phone-103-2401');
  expect(pushes.map((push) => push.buildings)).toEqual(pushes.map(() => ['102']));
  await (await logIn('manager')).send('DELETE', new URL(page.url()).pathname);
});

test('a resident replays a broadcast, which starts only on request', async ({ page }) => {
  await openApp(page, 'resident', '/broadcasts');
  await page.getByRole('button', { name: /수도 계량기/ }).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Back 5 seconds' })).toBeDisabled();

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Back 5 seconds' })).toBeEnabled();
});
