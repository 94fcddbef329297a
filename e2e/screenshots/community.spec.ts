import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { captureRoutes, captureScreen, t } from '../support/capture';
import { createListing, createPost, sendChatMessage } from '../support/community';
import { createResident } from '../support/members';

const getButton = (page, key) => page.getByRole('button', { name: t(key), exact: true }).first();
const findItem = async (user, path, matches) => (await user.get(path)).items.find(matches);

test('board menus, search and drafts', async ({ page }) => {
  await openApp(page, 'resident', '/community');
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

test('market tabs, an own listing and a closed chat', async ({ page }) => {
  const resident = await logIn('resident');
  const ownListing = await findItem(resident, '/listings?mine=true', Boolean);
  const closedChat = await findItem(resident, '/chats', ({ state }) => state === 'listingClosed');
  await openApp(page, resident, '/community');
  await page.getByRole('tab', { name: t('market.title') }).click();
  await captureScreen(page, 'market');
  await page.getByRole('tab', { name: t('market.chats.title') }).click();
  await captureScreen(page, 'chats');
  await captureRoutes(page, {
    'listing-own': `/market/${ownListing.id}`,
    'chat-closed': `/chats/${closedChat.id}`,
  });
  await page.goto('/market/new');
  await getButton(page, 'market.publish').click();
  await captureScreen(page, 'listing-errors');
});

test('complaint rating and timeline', async ({ page }) => {
  const resident = await logIn('resident');
  const open = await findItem(resident, '/complaints', ({ status }) => status === 'inProgress');
  const resolved = await findItem(resident, '/complaints', ({ status }) => status === 'resolved');
  await openApp(page, resident);
  await captureRoutes(page, {
    'complaint-resolved': `/complaints/${resolved.id}`,
    complaint: `/complaints/${open.id}`,
  });
  await getVisibleText(page, t('complaints.events.received')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'complaint-timeline');
});

test('a blocked user', async ({ page }) => {
  const resident = await createResident('109', '2501');
  await resident.put(`/blocked-users/${(await (await logIn('neighbour6')).get('/me')).id}`);
  await openApp(page, resident, '/blocked-users');
  await captureScreen(page, 'blocked-users');
});

test('the longest nickname and text without spaces', async ({ page }) => {
  const text = `https://example.com/${'W'.repeat(60)}${'ㅋ'.repeat(40)}`;
  const author = await createResident('109', '2502', '가나다라마바사아자차'.repeat(2));
  const reader = await createResident('109', '2503');
  const post = await createPost(author, text);
  await author.post(`/posts/${post.id}/comments`, { id: randomUUID(), text });
  const listing = await createListing(author, '원목식탁'.repeat(15));
  const chat = await reader.put(`/listings/${listing.id}/chat`);
  await sendChatMessage(reader, chat, text);
  await sendChatMessage(author, chat, text);
  const complaint = { id: randomUUID(), category: 'defect', location: '지하주차장'.repeat(20), text, photoUrls: [] };
  await reader.post('/complaints', complaint);
  await reader.post(`/complaints/${complaint.id}/replies`, { id: randomUUID(), text });
  await openApp(page, reader);
  await captureRoutes(page, {
    'long-board': '/posts',
    'long-post': `/posts/${post.id}`,
    'long-market': '/market',
    'long-listing': `/market/${listing.id}`,
    'long-chats': '/chats',
    'long-chat': `/chats/${chat.id}`,
    'long-complaints': '/complaints',
    'long-complaint': `/complaints/${complaint.id}`,
  });
  await author.send('DELETE', `/posts/${post.id}`);
  await author.send('DELETE', `/listings/${listing.id}`);
});

test('hidden post', async ({ page }) => {
  const author = await logIn('neighbour6');
  const notification = await findItem(author, '/notifications', ({ link }) => link.startsWith('/posts/'));
  await openApp(page, author, notification.link);
  await captureScreen(page, 'post-hidden');
});

test('complaint handling', async ({ page }) => {
  const manager = await logIn('manager');
  const complaint = await findItem(manager, '/complaint-queue?status=received', Boolean);
  await openApp(page, manager, '/complaints/new');
  await captureScreen(page, 'complaint-for-household');
  await page.goto(`/complaints/${complaint.id}`);
  await page.getByRole('button', { name: t('complaints.visitDate') }).click();
  await captureScreen(page, 'complaint-visit');
});

test('complaint from a plate', async ({ page }) => {
  await openApp(page, 'guard', '/complaints/new?plate=34나5678');
  await captureScreen(page, 'complaint-from-plate');
});
