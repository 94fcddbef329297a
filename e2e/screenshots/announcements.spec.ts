import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { logIn, setDevSwitch } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { capturePrintout } from '../support/print';

test('resident notices and calendar', async ({ page }) => {
  await openApp(page, 'resident', '/notices');
  await page.getByRole('button', { name: /중앙 놀이터 보수/ }).click();
  await captureScreen(page, 'notice-photo');
  await page.getByRole('button', { name: t('media.openPhoto', { number: 1 }) }).click();
  await captureScreen(page, 'photo-viewer');
  await page.goto('/calendar');
  await page
    .getByRole('radio', { name: t('calendar.hasEntries') })
    .last()
    .click();
  await captureScreen(page, 'calendar-day');
});

test('manager notices', async ({ page }) => {
  await openApp(page, 'manager', '/notices', { permissions: { photos: 'granted' } });
  await page.getByRole('button', { name: /저수조 청소/ }).click();
  await captureScreen(page, 'notice-reads');
  await page.getByRole('button', { name: t('notices.reads.unreadTitle') }).click();
  await page.getByRole('button', { name: t('common.buildingName', { building: '102' }) }).click();
  await captureScreen(page, 'notice-unread');
  await capturePrintout(page, page.getByRole('button', { name: t('notices.reads.print') }), 'notice-unread');
  await page.goto('/manager/notices/new');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media.library') }).click();
  await (await chooser).setFiles('server/dev/seed/pictures/notice-playground.png');
  await captureScreen(page, 'notice-form');
  await page.getByRole('switch', { name: t('notices.fields.schedule') }).click();
  await page.getByRole('textbox', { name: t('notices.fields.time') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notice-form-schedule');
});

test('manager broadcasts', async ({ page }) => {
  const text = '오늘 14:00부터 103동 승강기를 점검합니다. 옆 승강기를 이용해 주세요.';
  await openApp(page, 'manager', '/manager/broadcasts/new');
  await page.getByRole('textbox', { name: t('broadcasts.text') }).fill(text);
  await captureScreen(page, 'broadcast-form');
  await page.getByRole('button', { name: t('broadcasts.preview.listen') }).click();
  await expect(page.getByRole('button', { name: t('broadcasts.player.rewind') })).toBeEnabled();
  await captureScreen(page, 'broadcast-form-preview');

  const manager = await logIn('manager');
  await setDevSwitch('speech-failure', true);
  const { id } = await manager.post('/broadcasts', { id: randomUUID(), text, buildings: ['103'] });
  await page.goto(`/broadcasts/${id}`);
  await expect(page.getByRole('button', { name: t('broadcasts.retry') })).toBeVisible();
  await setDevSwitch('speech-failure', false);
  await captureScreen(page, 'broadcast-failed');
  await page.getByRole('button', { name: t('broadcasts.retry') }).click();
  await expect(getVisibleText(page, t('broadcasts.states.sent.description'))).toBeVisible();
  await captureScreen(page, 'broadcast-sent');
  await captureRoutes(page, { 'broadcasts-manager': '/broadcasts' });
  await manager.send('DELETE', `/broadcasts/${id}`);
});
