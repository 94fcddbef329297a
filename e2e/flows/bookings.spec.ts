import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { createFacilitySession, deleteTestFacilities } from '../support/bookings';
import { createResident } from '../support/members';

test.afterAll(deleteTestFacilities);

test('acceptance check 3: a full session refuses the booking with "Full"', async ({ page }) => {
  const { manager, facility, session } = await createFacilitySession('탁구 교실', 10);
  for (let floor = 11; floor <= 20; floor++) {
    await manager.post(`/sessions/${session.id}/office-bookings`, { building: '108', number: `${floor}05` });
  }
  await openApp(page, await createResident('108', '101'), `/facilities/${facility.id}`);

  await getVisibleText(page, '19:00 – 19:50').click();
  await page.getByRole('button', { name: 'Book or wait for 19:00' }).click();

  await expect(page.getByRole('heading', { name: 'Full', exact: true })).toBeVisible();
  expect((await manager.get(`/sessions/${session.id}`)).attendees).toHaveLength(10);
});

test('a resident books a session and cancels it from History', async ({ page }) => {
  await createFacilitySession('줌바 댄스', 5);
  await openApp(page, await createResident('108', '102'), '/facilities');
  await getVisibleText(page, '줌바 댄스').click();
  await getVisibleText(page, '19:00 – 19:50').click();
  await page.getByRole('button', { name: 'Book 19:00' }).click();
  await expect(getVisibleText(page, '1 / 5')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();

  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
});

test('a waiting resident sees the promotion without reloading', async ({ page }) => {
  const { manager, facility, session } = await createFacilitySession('서예 교실', 1);
  const booking = await manager.post(`/sessions/${session.id}/office-bookings`, { building: '108', number: '2105' });
  await openApp(page, await createResident('108', '103'), `/facilities/${facility.id}`);
  await getVisibleText(page, '19:00 – 19:50').click();
  await page.getByRole('button', { name: 'Book or wait for 19:00' }).click();
  await page.getByRole('button', { name: 'Join waiting list' }).click();
  await expect(getVisibleText(page, 'Waiting no. 1')).toBeVisible();

  await manager.post(`/bookings/${booking.id}/cancellation`);

  await expect(getVisibleText(page, 'Booked', { exact: true })).toBeVisible();
});

test('a manager adds a programme with weekly sessions', async ({ page }) => {
  await openApp(page, 'manager', '/manager/facilities/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('합창단');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add sessions' }).click();
  await page.getByRole('checkbox', { name: 'Wed' }).click();
  await page.getByRole('textbox', { name: 'Start time' }).fill('1030');

  await page.getByRole('button', { name: 'Add sessions' }).click();

  await expect(getVisibleText(page, /Sessions added: [34]/)).toBeVisible();
});

test('a move request is pending until the office approves it', async ({ page }) => {
  const resident = await createResident('108', '104');
  await openApp(page, resident, '/moves');
  await page.getByRole('button', { name: 'New request' }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page
    .getByRole('radio', { name: /Free all day/ })
    .last()
    .click();
  await page.getByRole('radio', { name: /Morning/ }).click();
  await page.getByRole('checkbox', { name: /Ladder truck/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();

  const [request] = (await resident.get('/slot-bookings')).items;
  await (await logIn('manager')).post(`/slot-bookings/${request.id}/approval`);

  await expect(getVisibleText(page, 'Approved', { exact: true })).toBeVisible();
});
