import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createApplicant } from '../support/members';

test('acceptance check 1: a new account waits, is approved and sees Home', async ({ page, browser }) => {
  await openApp(page, undefined);
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('textbox', { name: 'Nickname' }).fill('새 이웃');
  await page.getByRole('checkbox', { name: 'I am 14 or older' }).click();
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('searchbox').fill('푸른 숲');
  await page.getByRole('button', { name: /한빛마을 푸른숲아파트/ }).click();
  await page.getByRole('button', { name: 'Building, Choose' }).click();
  await page.getByRole('button', { name: 'Bldg 101' }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('1203');
  await page.getByRole('radio', { name: 'Family member' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('김새봄');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('010-0000-0001');
  await page.getByRole('button', { name: 'Request verification' }).click();
  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeVisible();

  const managerPage = await browser.newPage();
  await openApp(managerPage, 'manager', '/manager/members');
  await managerPage.getByRole('searchbox').fill('김새봄');
  await expect(managerPage.getByRole('button', { name: 'Approve', exact: true })).toHaveCount(1);
  await managerPage.getByRole('button', { name: 'Approve', exact: true }).click();
  await managerPage.getByRole('radio', { name: /Join the current household/ }).click();
  await managerPage.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByRole('heading', { name: '101-1203' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Open door/ })).toBeVisible();
  await managerPage.close();
});

test('a rejected applicant reads the reason and applies again', async ({ page }) => {
  const applicant = await createApplicant('104', '701');
  const { membership } = await applicant.get('/me');
  await (await logIn('manager')).post(`/members/${membership.id}/rejection`, { reason: '호수를 확인해 주세요' });
  await openApp(page, applicant);
  await expect(getVisibleText(page, 'Reason: 호수를 확인해 주세요')).toBeVisible();

  await page.getByRole('button', { name: 'Apply again' }).click();
  await page.getByRole('searchbox').fill('푸른 숲');
  await page.getByRole('button', { name: /한빛마을 푸른숲아파트/ }).click();
  await page.getByRole('button', { name: 'Building, Choose' }).click();
  await page.getByRole('button', { name: 'Bldg 104' }).click();
  await page.getByRole('textbox', { name: 'Unit' }).fill('702');
  await page.getByRole('radio', { name: 'Tenant' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('홍길동');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('010-0000-0000');
  await page.getByRole('button', { name: 'Request verification' }).click();

  await expect(getVisibleText(page, 'Pending', { exact: true })).toBeVisible();
});
