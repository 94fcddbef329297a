import { expect, test } from '@playwright/test';

import { getVisibleText, openApp } from '../support/app';
import { openVote } from '../support/bookings';
import { createResident } from '../support/members';

async function confirmInDialog(page, name) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('acceptance check 4: a changed ballot leaves one ballot and shows no results', async ({ page }) => {
  const resident = await createResident('108', '201');
  const { votePath } = await openVote('화단 나무 고르기');
  await resident.put(`${votePath}/ballot`, { optionIndex: 0 });
  await openApp(page, resident, votePath);

  await page.getByRole('radio', { name: /단풍나무/ }).click();
  await page.getByRole('button', { name: 'Change ballot' }).click();
  await confirmInDialog(page, 'Confirm');

  await expect(page.getByRole('radio', { name: /단풍나무/ })).toContainText('Your ballot');
  await expect(getVisibleText(page, '1 of 125 units')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Result' })).toHaveCount(0);
  expect(await resident.get(votePath)).not.toHaveProperty('result');
});

test('a manager drafts and opens a vote', async ({ page }) => {
  await openApp(page, 'manager', '/manager/votes/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('현관 도색');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('흰색');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('회색');
  await page.getByRole('checkbox', { name: 'Bldg 108' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await page.getByRole('button', { name: 'Publish' }).click();
  await confirmInDialog(page, 'Publish');

  await expect(getVisibleText(page, '0 of 125 units')).toBeVisible();
});

test('a paper ballot holds back the result until it is counted', async ({ page }) => {
  const { manager, votePath } = await openVote('가로수 고르기');
  await openApp(page, manager, votePath);
  await getVisibleText(page, 'Voter list').click();
  await page.getByRole('searchbox').fill('108동 2501호');
  await getVisibleText(page, '108-2501').click();
  await confirmInDialog(page, 'Record');
  await expect(page.getByRole('radio', { name: 'Paper 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Close now' }).click();
  await confirmInDialog(page, 'Close now');
  await page.getByRole('button', { name: 'Count paper ballots' }).click();
  await page.getByRole('textbox', { name: '벚나무' }).fill('1');
  await page.getByRole('textbox', { name: '단풍나무' }).fill('0');
  expect(await manager.get(votePath)).not.toHaveProperty('result');
  await page.getByRole('button', { name: 'Submit the count' }).click();

  // Other tests can add a manager to the demo complex, who then has to confirm the count.
  await expect(getVisibleText(page, /^Chosen$|A second manager must confirm/)).toBeVisible();
});
