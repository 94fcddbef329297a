import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT } from './e2e/support/ports';

const BUILD_TIMEOUT_MS = 15 * 60_000;

/** CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  // The headless shell starts pages faster than the full browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser'];
  const candidates = names.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

const exportCommand = process.env.SKIP_PREVIEW_EXPORT ? '' : 'npm run export:preview && ';

export default defineConfig({
  outputDir: 'output/playwright',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // The tests share one database and the switches of the fakes.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A zone other than the complex's exposes dates that follow the phone.
    timezoneId: 'America/Los_Angeles',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows', use: { locale: 'en-US' } },
    { name: 'timing', testDir: 'e2e/timing' },
    { name: 'routes', testDir: 'e2e/routes', fullyParallel: true, use: { locale: 'ko-KR' } },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: {
        locale: process.env.SCREENSHOT_LOCALE ?? 'ko-KR',
        viewport: { width: Number(process.env.SCREENSHOT_WIDTH ?? 390), height: 844 },
      },
    },
  ],
  webServer: [
    {
      command: 'go run ./dev -temporary',
      cwd: 'server',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/readyz`,
      timeout: BUILD_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      command: `${exportCommand}sirv output/preview --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
