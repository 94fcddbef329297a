import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureRoutes } from '../support/capture';
import { ALL_DENIED } from '../support/permissions';

test('every permission denied', async ({ page }) => {
  await openApp(page, 'resident', '/', ALL_DENIED);
  await captureRoutes(page, {
    'denied-entry': '/entry',
    'denied-calls': '/calls',
    'denied-inbox': '/notifications',
    'denied-post': '/posts/new',
    'denied-profile': '/account/profile',
    'denied-chargers': '/chargers',
    'denied-summary': '/account/permissions',
  });
});
