import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { capturePrintout } from '../support/print';

/** The paths of the seeded votes. */
async function findDemoVotes() {
  const manager = await logIn('manager');
  const pages = await Promise.all(['preparing', 'open', 'closed'].map((phase) => manager.get(`/votes?phase=${phase}`)));
  const findPath = (word) =>
    `/votes/${pages.flatMap(({ items }) => items).find(({ title }) => title.includes(word)).id}`;
  return {
    draft: findPath('층간소음'),
    open: findPath('재활용품'),
    owner: findPath('승강기'),
    counting: findPath('동대표'),
    closed: findPath('놀이터'),
  };
}

test('vote screens of a resident', async ({ page }) => {
  const paths = await findDemoVotes();
  await openApp(page, 'resident');
  await page.goto(`${paths.closed}/record`);
  await capturePrintout(page, page.getByRole('button', { name: t('votes.record.share') }), 'vote-record');
  await captureRoutes(page, {
    'vote-result': paths.closed,
    'vote-counting': paths.counting,
    'vote-voted': paths.owner,
    'vote-open': paths.open,
  });
  await getVisibleText(page, '매주 일요일').click();
  await page.getByRole('button', { name: t('votes.submit'), exact: true }).click();
  await captureScreen(page, 'vote-confirmation');
});

test('a vote for owners as a tenant sees it', async ({ page }) => {
  await openApp(page, 'resident2', (await findDemoVotes()).owner);
  await captureScreen(page, 'vote-ineligible');
});

test('vote screens of a manager', async ({ page }) => {
  const paths = await findDemoVotes();
  await openApp(page, 'manager');
  await captureRoutes(page, {
    'vote-draft': paths.draft,
    'vote-manager-open': paths.open,
    'vote-manager-counting': paths.counting,
    'votes-closed': '/votes?phase=closed',
  });
  await page.goto(`/manager${paths.open}/voters`);
  await page
    .getByRole('button', { name: t('votes.channels.none') })
    .first()
    .click();
  await captureScreen(page, 'vote-paper-dialog');
  await page.goto('/manager/votes/new');
  await page.getByRole('button', { name: t('votes.saveDraft') }).click();
  await captureScreen(page, 'vote-form-errors');
  await page.getByRole('button', { name: t('votes.fields.threshold') }).click();
  await captureScreen(page, 'vote-threshold-sheet');
});
