import { expect, test } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/logins';
import { createUser, readDevLog } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { API_URL } from '../support/ports';

test('a relaunch draws Home from the cache while the server does not answer', async ({ page }) => {
  await openApp(page, 'resident');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('madang.cache'))).toContain('저수조 청소');

  await page.route(`${API_URL}/**`, () => undefined);
  await page.reload();

  await expect(getVisibleText(page, '저수조 청소로 단수돼요')).toBeVisible();
});

test('a mailed code resets the password', async ({ page }) => {
  const { email } = await (await createUser()).get('/me');
  await openApp(page, undefined, '/sign-in');
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const findMail = async () => (await readDevLog('mail')).find((mail) => mail.To === email);
  await expect.poll(findMail).toBeDefined();

  await page.getByRole('textbox', { name: 'Code' }).fill((await findMail()).Body.match(/\d{8}/)[0]);
  await page.getByRole('textbox', { name: 'New password' }).fill(`${TEST_PASSWORD}-new`);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(`${TEST_PASSWORD}-new`);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Join Complex' })).toBeVisible();
});

test('an offline sign-out revokes the login session after reconnecting', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user, '/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/introduction|sign-in/);

  await setOnline(page, true);

  await expect(() => expect(user.get('/me')).rejects.toThrow('401')).toPass();
});

test('discarding a form that a link opened leads to Home', async ({ page }) => {
  await openApp(page, 'resident', '/vehicles/new');
  await page.getByRole('textbox', { name: 'Plate number' }).fill('12가 3456');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('discarding a form returns to the screen that opened it', async ({ page }) => {
  await openApp(page, 'resident', '/parking');
  await page.getByRole('button', { name: 'Register a visitor' }).click();
  await page.getByRole('textbox', { name: 'Plate number' }).fill('12가 3456');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('tab', { name: 'Parking', selected: true })).toBeVisible();
});
