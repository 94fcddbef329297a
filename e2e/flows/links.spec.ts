import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { getTestEmail, TEST_PASSWORD } from '../../dev/logins';
import { getVisibleText, openApp } from '../support/app';

test('a link that is opened while signed out continues after signing in', async ({ page }) => {
  await openApp(page, undefined, '/entry/history');

  await page.getByRole('button', { name: 'I already have an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(getTestEmail('resident'));
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'My access history' })).toBeVisible();
});

test('an invitation link keeps its code through signing up', async ({ page }) => {
  await openApp(page, undefined, '/invitation?code=ABCD-EFGH-JKLM');

  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('textbox', { name: 'Nickname' }).fill('새 이웃');
  await page.getByRole('checkbox', { name: 'I am 14 or older' }).click();
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('textbox', { name: 'Code' })).toHaveValue('ABCD-EFGH-JKLM');
});

test('a link tells an applicant that verification is required', async ({ page }) => {
  await openApp(page, 'applicant', '/entry');

  await expect(getVisibleText(page, 'Verification required')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open door' })).toHaveCount(0);
});
