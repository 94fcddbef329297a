import { expect, test } from '@playwright/test';

import { getVisibleText, openApp } from '../support/app';
import { API_URL } from '../support/ports';

const CPU_SLOWDOWN = 4;
const LAUNCH_COUNT = 5;
const POST_COUNT = 1000;

const getPercentile = (values, fraction) =>
  [...values].sort((left, right) => left - right)[Math.floor(values.length * fraction)].toFixed(0);

async function throttleCpu(page) {
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
}

test('time from launch to Home', async ({ page }) => {
  await openApp(page, 'resident');
  await expect(getVisibleText(page, '저수조 청소로 단수돼요')).toBeVisible();
  await throttleCpu(page);
  const durations = [];
  for (let launch = 0; launch < LAUNCH_COUNT; launch++) {
    await page.reload({ waitUntil: 'commit' });
    durations.push(
      await (
        await page.waitForFunction(() => document.body?.innerText.includes('저수조') && performance.now())
      ).jsonValue(),
    );
  }
  console.log(`Launch to Home: median ${getPercentile(durations, 0.5)} ms`);
});

test('frame times while scrolling a long feed', async ({ page }) => {
  await page.route(`${API_URL}/posts*`, async (route) => {
    const { items } = await (await route.fetch()).json();
    const posts = Array.from({ length: POST_COUNT }, (_, index) => ({
      ...items[index % items.length],
      id: `post-${index}`,
      text: `글 ${index}번`,
    }));
    await route.fulfill({ json: { items: posts, nextCursor: null }, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openApp(page, 'resident', '/community');
  await expect(getVisibleText(page, '글 0번')).toBeVisible();
  await throttleCpu(page);
  const frameTimes = await page.evaluate(async () => {
    const list = [...document.querySelectorAll('div')].find(
      (element) => getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > 10_000,
    );
    const times = [];
    for (let previous = await new Promise(requestAnimationFrame); times.length < 600;) {
      list.scrollTop += 30;
      const now = await new Promise(requestAnimationFrame);
      times.push(now - previous);
      previous = now;
    }
    return times;
  });
  await expect(getVisibleText(page, '글 0번')).toHaveCount(0);
  console.log(
    `Feed frame time: median ${getPercentile(frameTimes, 0.5)} ms, p95 ${getPercentile(frameTimes, 0.95)} ms`,
  );
});

test('requests at launch', async ({ page }) => {
  const paths = [];
  page.on('request', (request) => request.url().startsWith(API_URL) && paths.push(new URL(request.url()).pathname));
  await openApp(page, 'resident');
  await expect(getVisibleText(page, '저수조 청소로 단수돼요')).toBeVisible();
  await page.waitForLoadState('networkidle');
  console.log(`Requests at launch: ${paths.join(' ')}`);
});
