import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { createResident } from '../support/members';

const PHOTO_PATH = 'server/dev/seed/pictures/notice-playground.png';

/** Publishes a notice to building 103, runs `check` and deletes the notice. */
async function useTemporaryNotice(title, check) {
  const manager = await logIn('manager');
  const notice = await manager.post('/notices', {
    title,
    body: '내용',
    pinned: false,
    public: false,
    buildings: ['103'],
  });
  await check(notice);
  await manager.send('DELETE', `/notices/${notice.id}`);
}

test('a resident reads a notice from Home', async ({ page }) => {
  await openApp(page, 'resident');

  await page.getByRole('button', { name: /저수조 청소로 단수돼요/ }).click();

  await expect(getVisibleText(page, /지하 저수조를 청소합니다/)).toBeVisible();
});

test('acceptance check 11: cached notices are readable after an offline restart', async ({ page }) => {
  await openApp(page, 'resident', '/notices');
  await page.getByRole('button', { name: /저수조 청소로 단수돼요/ }).click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('madang.cache')))
    .toContain('지하 저수조를 청소합니다');

  await setOnline(page, false);
  await page.goto('/notices');

  await expect(getVisibleText(page, /You are offline/)).toBeVisible();
  await page.getByRole('button', { name: /저수조 청소로 단수돼요/ }).click();
  await expect(getVisibleText(page, /지하 저수조를 청소합니다/)).toBeVisible();
});

test('a new notice appears in an open list', async ({ page }) => {
  await openApp(page, await createResident('103', '201'), '/notices');
  await expect(getVisibleText(page, '저수조 청소로 단수돼요')).toBeVisible();

  await useTemporaryNotice('103동 복도 도색', () =>
    expect(page.getByRole('button', { name: /^103동 복도 도색/ })).toBeVisible(),
  );
});

test('a manager publishes a notice with a photo, which opens in the viewer', async ({ page }) => {
  await openApp(page, 'manager', '/notices', { permissions: { photos: 'granted' } });
  await page.getByRole('button', { name: 'New notice' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('103동 화단 정리');
  await page.getByRole('textbox', { name: 'Text' }).fill('화단을 정리합니다.');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Library' }).click();
  await (await chooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bldg 103' }).click();

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: /^103동 화단 정리/ }).click();
  await page.getByRole('button', { name: 'View photo 1' }).click();

  await expect(page.getByRole('img', { name: 'Photo 1' }).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await (await logIn('manager')).send('DELETE', new URL(page.url()).pathname);
});

test('a manager prints the households that have not read a notice', async ({ page }) => {
  const reader = await createResident('103', '2505');
  await useTemporaryNotice('<b>103동</b> 점검', async ({ id }) => {
    await reader.put(`/notices/${id}/read`);
    await openApp(page, 'manager', `/notices/${id}`);
    await expect(getVisibleText(page, 'Read by 1 of 125 households')).toBeVisible();
    await page.getByRole('button', { name: 'Households not reached' }).click();

    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Print the list' }).click();

    const document = await readFile(await (await download).path(), 'utf8');
    expect(document).toContain('&lt;b&gt;103동');
    expect(document).toContain('2504');
    expect(document).not.toContain('2505');
  });
});
