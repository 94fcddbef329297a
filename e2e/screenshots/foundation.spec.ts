import { test } from '@playwright/test';

import { createUser } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { API_URL } from '../support/ports';

test('signed-out screens', async ({ page }) => {
  await openApp(page, undefined);
  await captureRoutes(page, {
    introduction: '/',
    'sign-in': '/sign-in',
    'reset-password': '/reset-password',
    'sign-up': '/sign-up',
  });
  await page.getByRole('button', { name: t('auth.createAccount') }).click();
  await captureScreen(page, 'sign-up-errors');
});

test('join screens', async ({ page }) => {
  await openApp(page, await createUser());
  await captureScreen(page, 'join');
  await page.getByRole('searchbox').fill('푸른숲');
  await getVisibleText(page, '한빛마을 푸른숲아파트').click();
  await captureScreen(page, 'join-unit');
  await page.getByRole('button', { name: `${t('common.building')}, ${t('common.choose')}` }).click();
  await captureScreen(page, 'join-building-sheet');
});

test('applicant screens', async ({ page }) => {
  await openApp(page, 'applicant');
  await captureRoutes(page, { waiting: '/', 'verification-required': '/manager/members' });
});

test('resident screens', async ({ page }) => {
  await openApp(page, 'resident');
  await captureRoutes(page, {
    home: '/',
    my: '/my',
    calendar: '/calendar',
    password: '/account/password',
    inbox: '/notifications',
    'notification-settings': '/notifications/settings',
    notices: '/notices',
  });
  await setOnline(page, false);
  await captureScreen(page, 'notices-offline');
});

test('loading and error states', async ({ page }) => {
  const request = new Promise((resolve) => void page.route(`${API_URL}/notices*`, resolve));
  await openApp(page, 'resident', '/notices');
  await captureScreen(page, 'notices-loading', { isLoading: true });
  await (await request).fulfill({ status: 503, json: { code: 'unavailable' } });
  await captureScreen(page, 'notices-error');
});

test('manager console', async ({ page }) => {
  await openApp(page, 'manager');
  await captureScreen(page, 'console');
});

test('guard console', async ({ page }) => {
  await openApp(page, 'guard');
  await captureScreen(page, 'console-guard');
});
