import { expect } from '@playwright/test';

import { logIn } from './api';
import { openApp } from './app';

export const ALL_GRANTED = { permissions: { microphone: 'granted', camera: 'granted' } };

/** Opens the app in a browser context of its own, and records its peer connections and local streams. */
export async function openPhone(browser, user, path, device = ALL_GRANTED) {
  const page = await (await browser.newContext()).newPage();
  await page.addInitScript(() => {
    const recorded = (globalThis.recordedMedia = { connections: [], streams: [] });
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        recorded.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
    if (!getUserMedia) return;
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      recorded.streams.push(stream);
      return stream;
    };
  });
  await openApp(page, user, path, device);
  return page;
}

/** The staff login whose phone a resident's call rings at the current time. */
export async function getStaffOnDuty() {
  return (await (await logIn('resident')).get('/call-availability')).isOfficeOpen ? 'manager' : 'guard';
}

export function getReceivedBytes(page, kind) {
  return page.evaluate(async (expectedKind) => {
    const reports = await globalThis.recordedMedia.connections.at(-1)?.getStats();
    const inbound = [...(reports?.values() ?? [])].find(
      (report) => report.type === 'inbound-rtp' && report.kind === expectedKind,
    );
    return inbound?.bytesReceived ?? 0;
  }, kind);
}

export async function expectMediaReceived(page, ...kinds) {
  for (const kind of kinds)
    await expect.poll(() => getReceivedBytes(page, kind), { timeout: 40_000 }).toBeGreaterThan(0);
}

/** Such as `audio live` and `video ended`, for every track that the page has opened. */
export function listLocalTrackStates(page) {
  return page.evaluate(() =>
    globalThis.recordedMedia.streams.flatMap((stream) =>
      stream.getTracks().map((track) => `${track.kind} ${track.readyState}`),
    ),
  );
}

/** Places a call from the fake intercom of building 101. */
export async function callFromIntercom(browser, apiUrl, number) {
  const page = await (await browser.newContext()).newPage();
  await page.goto('/intercom.html');
  await page.getByLabel('API address').fill(apiUrl);
  await page.getByLabel('Unit').fill(number);
  await page.getByRole('button', { name: 'Call' }).click();
  return page;
}

export async function closePhones(browser) {
  await Promise.all(browser.contexts().map((context) => context.close()));
}
