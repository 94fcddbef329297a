import { expect, test } from '@playwright/test';

import { getVisibleText } from '../support/app';
import {
  callFromIntercom,
  closePhones,
  expectMediaReceived,
  getReceivedBytes,
  getStaffOnDuty,
  listLocalTrackStates,
  openPhone,
} from '../support/calls';
import { createResident } from '../support/members';
import { API_URL } from '../support/ports';

test.afterEach(({ browser }) => closePhones(browser));

test('a video call with the office carries media both ways, and releases the devices', async ({ browser }) => {
  const staff = await openPhone(browser, await getStaffOnDuty(), '/notices');
  const resident = await openPhone(browser, await createResident('103', '101'), '/calls');

  await resident.getByRole('button', { name: 'Video call' }).click();
  await expect(staff.getByRole('heading', { name: '103-101' })).toBeVisible();
  await staff.getByRole('button', { name: 'Accept' }).click();

  await expectMediaReceived(resident, 'audio', 'video');
  await expectMediaReceived(staff, 'audio', 'video');

  await resident.getByRole('button', { name: 'End call' }).click();

  for (const page of [resident, staff])
    await expect.poll(() => listLocalTrackStates(page)).toEqual(['audio ended', 'video ended']);
  await expect(getVisibleText(resident, /^Outgoing \d/)).toBeVisible();
});

test('a caller with the microphone denied only receives, and is prompted', async ({ browser }) => {
  const staff = await openPhone(browser, await getStaffOnDuty(), '/calls');
  const resident = await openPhone(browser, await createResident('103', '102'), '/calls', {
    permissions: { microphone: 'denied' },
  });

  await resident.getByRole('button', { name: 'Voice call' }).click();
  await staff.getByRole('button', { name: 'Accept' }).click();

  await expectMediaReceived(resident, 'audio');
  await expect(getVisibleText(resident, /You can listen but cannot be heard/)).toBeVisible();
  expect(await listLocalTrackStates(resident)).toEqual([]);
  expect(await getReceivedBytes(staff, 'audio')).toBe(0);
  await staff.getByRole('button', { name: 'End call' }).click();
  await expect(resident.getByRole('button', { name: 'End call' })).toBeHidden();
});

test('a call connects although its first offer is lost', async ({ browser }) => {
  const resident = await openPhone(browser, await createResident('103', '103'), '/');
  const staff = await openPhone(browser, 'guard', '/calls/household?building=103&number=103');
  let isOfferDropped = false;
  await staff.route(`${API_URL}/calls/*/signals`, (route) => {
    if (isOfferDropped || route.request().postDataJSON().type !== 'offer') return route.continue();
    isOfferDropped = true;
    return route.abort();
  });

  await staff.getByRole('button', { name: 'Call', exact: true }).click();
  await resident.getByRole('button', { name: 'Accept' }).click();

  await expectMediaReceived(resident, 'audio');
  expect(isOfferDropped).toBe(true);
  await staff.getByRole('button', { name: 'End call' }).click();
  await expect(resident.getByRole('button', { name: 'End call' })).toBeHidden();
});

test('a resident sees the visitor at the intercom and opens the door', async ({ browser }) => {
  const resident = await openPhone(browser, 'neighbour1', '/');
  const intercom = await callFromIntercom(browser, API_URL, '804');

  await resident.getByRole('button', { name: 'Accept' }).click();
  await expectMediaReceived(resident, 'audio', 'video');
  await resident.getByRole('button', { name: 'Open the door' }).click();

  await expect(getVisibleText(resident, 'The door is open')).toBeVisible();
  expect(await listLocalTrackStates(resident)).toEqual(['audio live']);
  await resident.getByRole('button', { name: 'End call' }).click();
  await expect(intercom.getByRole('status')).toHaveText('ended');
});
