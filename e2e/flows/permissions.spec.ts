import { expect, test } from '@playwright/test';

import { getVisibleText, openApp } from '../support/app';
import { createResident } from '../support/members';
import { ALL_DENIED } from '../support/permissions';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

for (const path of ['/entry', '/calls', '/notifications', '/posts/new', '/complaints/new']) {
  test(`with every permission denied, ${path} links to the settings`, async ({ page }) => {
    await openApp(page, 'resident', path, ALL_DENIED);
    const settingsOpened = page.waitForEvent('console', (message) => message.text().includes('Change permissions'));

    await getButton(page, 'Open settings').first().click();

    expect((await settingsOpened).type()).toBe('info');
  });
}

test('with every permission denied, Home opens the door', async ({ page }) => {
  await openApp(page, await createResident('106', '801'), '/', ALL_DENIED);

  await page.getByRole('button', { name: /Open door/ }).click();
  await getButton(page, 'Open 106동 공동현관').click();

  await expect(getVisibleText(page, /Elevator called for floor 8/)).toBeVisible();
});

test('with every permission denied, a post without photos is published', async ({ page }) => {
  const resident = await createResident('106', '802');
  await openApp(page, resident, '/posts/new', ALL_DENIED);

  await page.getByRole('textbox', { name: 'Text', exact: true }).fill('Posted without permissions');
  await getButton(page, 'Post').click();

  await expect.poll(async () => (await resident.get('/posts?search=without permissions')).items).toHaveLength(1);
});

test('with every permission denied, chargers are sorted from the complex', async ({ page }) => {
  await openApp(page, 'resident', '/chargers', ALL_DENIED);

  await expect(getVisibleText(page, 'Nearest to the complex first')).toBeVisible();
  await expect(getVisibleText(page, /^\d+m$/).first()).toBeVisible();
});
