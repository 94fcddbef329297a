import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';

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
  await captureRoutes(page, {
    votes: '/votes',
    'vote-result': paths.closed,
    'vote-record': `${paths.closed}/record`,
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
    'vote-new': '/manager/votes/new',
    'vote-draft': paths.draft,
    'vote-manager-open': paths.open,
    'vote-voters': `/manager${paths.open}/voters`,
    'vote-manager-counting': paths.counting,
    'vote-paper-count': `/manager${paths.counting}/count`,
    'vote-edit': `/manager${paths.draft}/edit`,
  });
  await getVisibleText(page, t('votes.fields.closesTime')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vote-edit-rules');
});
