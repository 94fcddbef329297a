import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { listAxeFindings, listLayoutFindings } from '../support/accessibility';
import { createUser, logIn } from '../support/api';
import { openApp } from '../support/app';
import { ApiProxy } from './api-proxy';
import { redirectingRoutes, visits } from './visits';

const SCREEN_HEIGHT = 780;
const MAX_CAPTURE_HEIGHT = 2000;

const appearances = {
  'ko-430': { language: 'ko', width: 430, theme: 'light', textSize: 'system' },
  'ko-360': { language: 'ko', width: 360, theme: 'light', textSize: 'system' },
  'en-360-dark': { language: 'en', width: 360, theme: 'dark', textSize: 'system' },
  'ko-360-large': { language: 'ko', width: 360, theme: 'light', textSize: 'largest' },
  'en-430-large-dark': { language: 'en', width: 430, theme: 'dark', textSize: 'largest' },
};

/** The members of the second demo complex, which has no content. */
const emptyLogins = { resident: 'other-resident', manager: 'other-manager' };

const device = { permissions: { camera: 'granted', photos: 'granted', notifications: 'granted' } };

function getUser(login) {
  if (login === 'visitor') return undefined;
  return login === 'newcomer' ? createUser() : logIn(login);
}

function setDeviceOnline(page, isOnline) {
  return page.evaluate((value) => globalThis.madangDevice.setState({ isOnline: value }), isOnline);
}

/** Waits until the screen has made its requests and drawn the responses. */
async function waitUntilIdle(page, proxy) {
  do await page.waitForTimeout(400);
  while (proxy.pendingCount > 0);
}

/** Saves the whole scrollable screen to output/screenshots/routes, and reports its layout findings. */
async function captureState(page, name, state, appearance) {
  const { width, ...preferences } = appearances[appearance];
  await page.setViewportSize({ width, height: SCREEN_HEIGHT });
  await page.evaluate((values) => globalThis.madangDevice.setPreferences(values), preferences);
  await page.waitForTimeout(150);
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({ width, height: Math.min(MAX_CAPTURE_HEIGHT, SCREEN_HEIGHT + hiddenHeight) });
  await page.waitForTimeout(150);
  await page.screenshot({ path: `output/screenshots/routes/${name}/${state}-${appearance}.png` });
  expect.soft(await listLayoutFindings(page), `${state} in ${appearance}`).toEqual([]);
}

async function captureUnloadedStates(page, proxy, name) {
  await captureState(page, name, 'loading', 'ko-360');
  await proxy.failRequests();
  await waitUntilIdle(page, proxy);
  await captureState(page, name, 'error', 'en-360-dark');
  await setDeviceOnline(page, false);
  await page.evaluate(() => globalThis.madangDevice.refetchQueries());
  await captureState(page, name, 'offline', 'ko-360');
}

function expectFewRequests(proxy, route) {
  // Once Home is drawn it also stores contacts and fee statements for offline use.
  if (route === '/') return expect.soft([...proxy.parallelUrls]).toEqual(['/home']);
  const urls = [...proxy.requestedUrls];
  expect.soft(urls.length, `requests: ${urls.join(' ')}`).toBeLessThanOrEqual(3);
  expect.soft(urls, 'requests that wait for another response').toEqual([...proxy.parallelUrls]);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('every route file has a visit', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const coveredRoutes = [...visits.map(({ route }) => route), ...redirectingRoutes];
  expect(routes.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});

for (const { login, route, findPath } of visits) {
  const name = `${
    route
      .replace(/[[\]+]/g, '')
      .slice(1)
      .replaceAll('/', '.') || 'home'
  }@${login}`;

  test(name, async ({ page, browser }) => {
    const user = await getUser(login);
    const proxy = new ApiProxy(route === '/');
    await proxy.attachTo(page);
    await openApp(page, user, findPath ? await findPath(user, route) : route, device);
    await expect(page.getByRole('button').first()).toBeVisible();
    await waitUntilIdle(page, proxy);
    if (proxy.parallelUrls.size > 0) await captureUnloadedStates(page, proxy, name);

    proxy.mode = 'forward';
    await setDeviceOnline(page, true);
    await waitUntilIdle(page, proxy);
    await expect(page.getByRole('progressbar', { name: '불러오는 중' })).toHaveCount(0);
    expectFewRequests(proxy, route);
    await captureState(page, name, 'content', 'ko-430');
    await captureState(page, name, 'content', 'en-360-dark');
    expect.soft(await listAxeFindings(page)).toEqual([]);
    await captureState(page, name, 'content', 'ko-360-large');
    await captureState(page, name, 'content', 'en-430-large-dark');

    proxy.mode = 'lengthen';
    await page.evaluate(() => globalThis.madangDevice.refetchQueries());
    await waitUntilIdle(page, proxy);
    await captureState(page, name, 'long-names', 'ko-360');
    if (findPath || !emptyLogins[login] || proxy.parallelUrls.size === 0) return;

    const emptyPage = await browser.newPage();
    await proxy.attachTo(emptyPage);
    proxy.mode = 'forward';
    await openApp(emptyPage, emptyLogins[login], route, device);
    await expect(emptyPage.getByRole('button').first()).toBeVisible();
    await waitUntilIdle(emptyPage, proxy);
    await captureState(emptyPage, name, 'empty', 'ko-360');
    await emptyPage.unrouteAll({ behavior: 'ignoreErrors' });
    await emptyPage.close();
  });
}
