import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { chooseFile } from '../support/file-chooser';
import { API_URL } from '../support/ports';

test('shortcut, charger and office screens', async ({ page }) => {
  await openApp(page, 'resident');
  await page.getByRole('button', { name: new RegExp(`^(\\d+ )?${t('common.all')}$`) }).click();
  await page
    .getByRole('button', { name: t('shortcuts.collapse') })
    .evaluate((tile) => tile.parentElement.scrollIntoView());
  await captureScreen(page, 'shortcuts-expanded');
  await page.goto('/documents');
  await getVisibleText(page, '공동주택 관리규약').click();
  await captureScreen(page, 'document-sheet');
  await page.goto('/chargers');
  await getVisibleText(page, '한빛동 주민센터').click();
  await captureScreen(page, 'charger-sheet');
  await page.route(`${API_URL}/charger-stations`, async (route) => {
    const response = await route.fetch();
    const list = await response.json();
    const updatedAt = new Date(Date.now() - 40 * 60_000).toISOString();
    await route.fulfill({
      response,
      json: { ...list, items: list.items.map((station) => ({ ...station, updatedAt })) },
    });
  });
  await captureRoutes(page, { 'chargers-outdated': '/chargers' });
});

test('coupon sheet and fire checklist', async ({ page }) => {
  await openApp(page, 'resident', '/coupons');
  await page.getByRole('button', { name: t('coupons.show') }).click();
  await captureScreen(page, 'coupon-sheet');
  await captureRoutes(page, { 'deal-ended': `/shop/${randomUUID()}` });
  await page.goto('/fire-inspection');
  await page.getByRole('button', { name: t('fireInspection.start') }).click();
  await page
    .getByRole('radio', { name: t('fireInspection.results.ok') })
    .first()
    .click();
  await page
    .getByRole('radio', { name: t('fireInspection.results.defect') })
    .nth(1)
    .click();
  await page.getByRole('button', { name: t('fireInspection.submit') }).click();
  await captureScreen(page, 'fire-checklist-errors');
});

test('submitted fire checklist', async ({ page }) => {
  await openApp(page, 'resident2', '/fire-inspection');
  await captureScreen(page, 'fire-inspection-submitted');
});

test('a parcel for a household without the app', async ({ page }) => {
  const guard = await logIn('guard');
  const parcel = {
    id: randomUUID(),
    building: '112',
    number: '2505',
    kind: 'box',
    storageLocation: '정문 경비실',
    memo: '',
  };
  await guard.post('/parcels', parcel);
  await openApp(page, guard, '/parcels');
  await captureScreen(page, 'parcel-not-notified');
  await page
    .getByRole('button', { name: t('parcels.handOver') })
    .first()
    .click();
  await captureScreen(page, 'parcel-pickup');
  await guard.send('DELETE', `/parcels/${parcel.id}`);
});

test('manager neighbourhood screens', async ({ page }) => {
  const manager = await logIn('manager');
  const { items: places } = await manager.get('/places?category=shop');
  const { items: inspections } = await manager.get('/fire-inspections');
  await openApp(page, manager, `/nearby/${places.find(({ hasCoupon }) => hasCoupon).id}`);
  await captureScreen(page, 'place-manager');
  await page.goto(`/manager/fire-inspections/${inspections[0].id}`);
  await page.getByRole('tab', { name: t('fireInspection.manager.defects') }).click();
  await captureScreen(page, 'fire-defects');
  await page.goto('/manager/places/import');
  const content =
    '기관명,주소,위도,경도\n맑은눈 안과,한빛로 9,37.54,127.01\n맑은눈 안과,한빛로 9,37.54,127.01\n고운 피부과,한빛로 11,127.01,37.54\n';
  await chooseFile(
    page,
    page.getByRole('button', { name: t('spreadsheet.chooseFile') }),
    '병원.csv',
    'text/csv',
    content,
  );
  await page.getByRole('button', { name: t('nearby.import.preview') }).click();
  await getVisibleText(page, t('nearby.import.previewTitle')).waitFor();
  await captureScreen(page, 'place-import-preview');
});
