import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { chooseFile } from '../support/file-chooser';
import { createResident } from '../support/members';

test('a guard records a parcel and the household records its pickup', async ({ page, browser }) => {
  await openApp(page, await createResident('110', '101'), '/parcels');
  await expect(getVisibleText(page, 'No parcels are being held')).toBeVisible();
  const guardPage = await browser.newPage();
  await openApp(guardPage, 'guard', '/parcels/new');

  await guardPage.getByRole('button', { name: 'Building, Choose' }).click();
  await guardPage.getByRole('button', { name: 'Bldg 110' }).click();
  await guardPage.getByRole('textbox', { name: 'Unit' }).fill('101');
  await guardPage.getByRole('textbox', { name: 'Held at' }).fill('Back gate');
  await guardPage.getByRole('button', { name: 'Record and notify' }).click();
  await page.getByRole('button', { name: 'I picked it up' }).click();
  await page.getByRole('button', { name: 'Record', exact: true }).click();

  await page.getByRole('tab', { name: 'Picked up' }).click();
  await expect(getVisibleText(page, /^Arrived.*Picked up/s)).toBeVisible();
  await guardPage.close();
});

test('a coupon code appears only after the claim', async ({ page }) => {
  await openApp(page, await createResident('110', '102'), '/nearby');
  await page.getByRole('tab', { name: 'Shops' }).click();
  await page.getByRole('searchbox').fill('밀밭');
  await page.getByRole('button', { name: /밀밭 베이커리/ }).click();
  await expect(getVisibleText(page, '식빵 1개 증정')).toBeVisible();
  await expect(page.getByText('BREAD-7K2M')).toHaveCount(0);

  await page.getByRole('button', { name: 'Claim' }).click();

  await expect(getVisibleText(page, 'BREAD-7K2M')).toBeVisible();
});

test('checkout shows the host of the current page', async ({ page }) => {
  await openApp(page, 'resident', '/shop');
  await page.getByRole('button', { name: /감귤/ }).click();
  await page.getByRole('button', { name: 'Go to checkout' }).click();

  await page.getByRole('button', { name: 'Redirect to the payment host' }).click();

  await expect(getVisibleText(page, 'pay.example.test', { exact: true })).toBeVisible();
});

test('a fire defect becomes a repair request', async ({ page }) => {
  await openApp(page, await createResident('110', '103'), '/fire-inspection');
  await page.getByRole('button', { name: 'Start the checklist' }).click();
  for (let index = 1; index < 8; index++) await page.getByRole('radio', { name: 'OK' }).nth(index).click();
  await page.getByRole('radio', { name: 'Defect' }).first().click();
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('The gauge is in the red range');
  await page.getByRole('button', { name: 'Submit the checklist' }).click();

  await page.getByRole('button', { name: 'Request a repair' }).click();
  await page.getByRole('button', { name: 'Request a repair' }).last().click();
  await page.getByRole('button', { name: 'View the repair request' }).click();

  await expect(page).toHaveURL(/\/complaints\//);
  await expect(getVisibleText(page, 'The gauge is in the red range')).toBeVisible();
});

test('a manager exports the households that have not inspected', async ({ page }) => {
  await openApp(page, 'manager', '/manager/fire-inspections');
  await page.getByRole('button', { name: /소방시설 세대점검/ }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export the remaining households' }).click();

  expect((await download).suggestedFilename()).toBe('Fire inspection remaining households.xlsx');
});

test('a manager imports places after a preview', async ({ page }) => {
  await openApp(page, 'other-manager', '/nearby');
  await page.getByRole('button', { name: 'Import a spreadsheet' }).first().click();
  const content = '기관명,주소,위도,경도\n바다 의원,해솔로 1,35.154,129.119\n바다 의원,해솔로 1,35.154,129.119\n';
  await chooseFile(page, page.getByRole('button', { name: /Choose a file/ }), 'places.csv', 'text/csv', content);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(getVisibleText(page, 'Row 3 repeats row 2')).toBeVisible();

  await page.getByRole('button', { name: 'Import 1 place' }).click();

  await expect(page.getByRole('button', { name: /바다 의원.*100m/ })).toBeVisible();
});

test('a manager publishes a PDF that the list offers for download', async ({ page }) => {
  await openApp(page, 'other-manager', '/documents');
  await page.getByRole('button', { name: 'Add a document' }).first().click();
  await chooseFile(
    page,
    page.getByRole('button', { name: /^PDF file/ }),
    'Minutes of May.pdf',
    'application/pdf',
    '%PDF-1.4\n%%EOF\n',
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Minutes of May Minutes/ }).click();
  const download = page.waitForEvent('download');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Minutes of May\.pdf/ })
    .click();

  expect((await download).suggestedFilename()).toBe('Minutes of May.pdf');
});

test('a manager adds a deal that residents can list', async ({ page }) => {
  await openApp(page, 'other-manager', '/manager/deals/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Beach towels');
  await page.getByRole('textbox', { name: 'Price' }).fill('19900');
  await page.getByRole('textbox', { name: 'Discount' }).fill('20');
  await page.getByRole('textbox', { name: 'Checkout address' }).fill('https://shop.example.test/towels');
  await page.getByRole('button', { name: /^Last day/ }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: / 15$/ }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  const resident = await logIn('other-resident');
  await expect
    .poll(async () => (await resident.get('/deals')).items)
    .toMatchObject([{ title: 'Beach towels', price: 19900, discountPercent: 20 }]);
});

test('a chosen shortcut stays on Home after a restart', async ({ page }) => {
  await openApp(page, await createResident('110', '104'), '/shortcuts');
  await page.getByRole('button', { name: 'Remove Chargers' }).click();
  await page.getByRole('checkbox', { name: 'My coupons' }).click();

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'My coupons' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Chargers' })).toHaveCount(0);
});

test('allowing location moves the station nearest to the phone to the top', async ({ page }) => {
  await openApp(page, 'resident', '/chargers', { position: { latitude: 37.5449, longitude: 127.0162 } });
  const getTop = async (name) => (await getVisibleText(page, name).boundingBox()).y;
  expect(await getTop('푸른숲아파트 지하 2층')).toBeLessThan(await getTop('한빛동 주민센터'));

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect.poll(async () => (await getTop('한빛동 주민센터')) < (await getTop('푸른숲아파트 지하 2층'))).toBe(true);
});
