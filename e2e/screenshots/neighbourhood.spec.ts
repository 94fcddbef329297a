import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { chooseFile } from '../support/file-chooser';
import { API_URL } from '../support/ports';

async function findIds() {
  const manager = await logIn('manager');
  const findFirstId = async (path) => (await manager.get(path)).items[0].id;
  const place = (await manager.get('/places?category=shop')).items.find(({ name }) => name === '밀밭 베이커리').id;
  return {
    place,
    coupon: (await manager.get(`/places/${place}`)).coupons[0].id,
    deal: await findFirstId('/deals'),
    contact: await findFirstId('/contacts'),
    document: await findFirstId('/documents'),
    inspection: await findFirstId('/fire-inspections'),
  };
}

test('shortcut, charger and office screens', async ({ page }) => {
  await openApp(page, 'resident');
  await page.getByRole('button', { name: new RegExp(`^(\\d+ )?${t('common.all')}$`) }).click();
  await page
    .getByRole('button', { name: t('shortcuts.collapse') })
    .evaluate((tile) => tile.parentElement.scrollIntoView());
  await captureScreen(page, 'shortcuts-expanded');
  await captureRoutes(page, {
    shortcuts: '/shortcuts',
    contacts: '/contacts',
    parcels: '/parcels',
    documents: '/documents',
  });
  await getVisibleText(page, '공동주택 관리규약').click();
  await captureScreen(page, 'document-sheet');
  await captureRoutes(page, { chargers: '/chargers' });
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

test('shop, nearby and fire checklist screens', async ({ page }) => {
  const ids = await findIds();
  await openApp(page, 'resident');
  await captureRoutes(page, {
    shop: '/shop',
    deal: `/shop/${ids.deal}`,
    checkout: `/shop/${ids.deal}/checkout`,
    nearby: '/nearby',
    place: `/nearby/${ids.place}`,
    coupons: '/coupons',
  });
  await page.getByRole('button', { name: t('coupons.show') }).click();
  await captureScreen(page, 'coupon-sheet');
  await captureRoutes(page, { 'fire-inspection': '/fire-inspection' });
  await page.getByRole('button', { name: t('fireInspection.start') }).click();
  await page
    .getByRole('radio', { name: t('fireInspection.results.ok') })
    .first()
    .click();
  await page
    .getByRole('radio', { name: t('fireInspection.results.defect') })
    .nth(1)
    .click();
  await captureScreen(page, 'fire-checklist');
});

test('submitted fire checklist', async ({ page }) => {
  await openApp(page, 'resident2', '/fire-inspection');
  await captureScreen(page, 'fire-inspection-submitted');
});

test('empty neighbourhood screens', async ({ page }) => {
  await openApp(page, 'other-resident');
  await captureRoutes(page, {
    'chargers-empty': '/chargers',
    'coupons-empty': '/coupons',
    'fire-inspection-empty': '/fire-inspection',
  });
});

test('guard parcel screens', async ({ page }) => {
  await openApp(page, 'guard');
  await captureRoutes(page, { 'parcels-staff': '/parcels', 'parcel-new': '/parcels/new' });
});

test('manager neighbourhood screens', async ({ page }) => {
  const ids = await findIds();
  await openApp(page, 'manager');
  await captureRoutes(page, {
    'charger-districts': '/manager/charger-districts',
    'contacts-manager': '/contacts',
    'contact-new': '/manager/contacts/new',
    'contact-edit': `/manager/contacts/${ids.contact}`,
    'deal-new': '/manager/deals/new',
    'deal-edit': `/manager/deals/${ids.deal}`,
    'document-new': '/manager/documents/new',
    'document-edit': `/manager/documents/${ids.document}`,
    'place-manager': `/nearby/${ids.place}`,
    'place-new': '/manager/places/new',
    'place-edit': `/manager/places/${ids.place}`,
    'coupon-new': `/manager/coupons/new?placeId=${ids.place}`,
    'coupon-edit': `/manager/coupons/${ids.coupon}`,
    'fire-periods': '/manager/fire-inspections',
    'fire-period-new': '/manager/fire-inspections/new',
    'fire-period-edit': `/manager/fire-inspections/${ids.inspection}/edit`,
    'fire-period': `/manager/fire-inspections/${ids.inspection}`,
  });
  await page.getByRole('tab', { name: t('fireInspection.manager.defects') }).click();
  await captureScreen(page, 'fire-defects');
  await captureRoutes(page, { 'place-import': '/manager/places/import' });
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
