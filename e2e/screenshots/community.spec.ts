import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { createResident } from '../support/members';

const getButton = (page, key) => page.getByRole('button', { name: t(key), exact: true }).first();
const findItem = async (user, path, matches) => (await user.get(path)).items.find(matches);

test('board screens', async ({ page }) => {
  const resident = await logIn('resident');
  const post = await findItem(resident, '/posts', ({ photoUrls }) => photoUrls.length > 0);
  const ownPost = await findItem(resident, '/posts', ({ topic }) => topic === 'lostAndFound');
  await openApp(page, resident);
  await captureRoutes(page, {
    post: `/posts/${post.id}`,
    'post-edit': `/posts/${ownPost.id}/edit`,
    board: '/posts',
    community: '/community',
  });
  await page
    .getByRole('button', { name: t('board.postMenu') })
    .nth(1)
    .click();
  await captureScreen(page, 'post-menu');
  await getButton(page, 'moderation.report.post').click();
  await captureScreen(page, 'post-report');
  await page.reload();
  await getButton(page, 'community.search').click();
  await page.getByRole('searchbox').fill('장갑');
  await getVisibleText(page, '달리는곰').waitFor({ state: 'detached' });
  await captureScreen(page, 'board-search');
  await getButton(page, 'board.create').click();
  await page.getByRole('textbox', { name: t('board.fields.text') }).fill('분리수거는 무슨 요일인가요?');
  await setOnline(page, false);
  await captureRoutes(page, { 'post-draft-offline': '/posts/new' });
});

test('market screens', async ({ page }) => {
  const resident = await logIn('resident');
  const ownListing = await findItem(resident, '/listings?mine=true', Boolean);
  const chat = await findItem(resident, '/chats', ({ listing }) => listing.state === 'onSale');
  const closedChat = await findItem(resident, '/chats', ({ state }) => state === 'listingClosed');
  await openApp(page, resident, '/community');
  await page.getByRole('tab', { name: t('market.title') }).click();
  await captureScreen(page, 'market');
  await page.getByRole('tab', { name: t('market.chats.title') }).click();
  await captureScreen(page, 'chats');
  await captureRoutes(page, {
    listing: `/market/${chat.listing.id}`,
    'listing-own': `/market/${ownListing.id}`,
    'listing-edit': `/market/${ownListing.id}/edit`,
    'listing-new': '/market/new',
    chat: `/chats/${chat.id}`,
    'chat-closed': `/chats/${closedChat.id}`,
  });
});

test('complaint screens', async ({ page }) => {
  const resident = await logIn('resident');
  const open = await findItem(resident, '/complaints', ({ status }) => status === 'inProgress');
  const resolved = await findItem(resident, '/complaints', ({ status }) => status === 'resolved');
  await openApp(page, resident);
  await captureRoutes(page, {
    complaints: '/complaints',
    'complaint-new': '/complaints/new',
    'complaint-resolved': `/complaints/${resolved.id}`,
    complaint: `/complaints/${open.id}`,
  });
  await getVisibleText(page, t('complaints.events.received')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'complaint-timeline');
});

test('community screens of a new resident', async ({ page }) => {
  const resident = await createResident('109', '2501');
  await resident.put(`/blocked-users/${(await (await logIn('neighbour6')).get('/me')).id}`);
  await openApp(page, resident);
  await captureRoutes(page, {
    'complaints-empty': '/complaints',
    'chats-empty': '/chats',
    'blocked-users': '/blocked-users',
  });
});

test('hidden post', async ({ page }) => {
  const author = await logIn('neighbour6');
  const notification = await findItem(author, '/notifications', ({ link }) => link.startsWith('/posts/'));
  await openApp(page, author, notification.link);
  await captureScreen(page, 'post-hidden');
});

test('community screens of a manager', async ({ page }) => {
  const manager = await logIn('manager');
  const complaint = await findItem(manager, '/complaint-queue?status=received', Boolean);
  await openApp(page, manager);
  await captureRoutes(page, {
    'report-cases': '/manager/reports',
    'complaint-queue': '/complaints',
    'complaint-for-household': '/complaints/new',
    'complaint-handling': `/complaints/${complaint.id}`,
  });
  await page.getByRole('button', { name: t('complaints.visitDate') }).click();
  await captureScreen(page, 'complaint-visit');
});

test('complaint from a plate', async ({ page }) => {
  await openApp(page, 'guard', '/complaints/new?plate=34나5678');
  await captureScreen(page, 'complaint-from-plate');
});
