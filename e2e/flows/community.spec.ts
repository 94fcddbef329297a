import { expect, test } from '@playwright/test';

import { logIn } from '../support/api';
import { getVisibleText, openApp, setOnline } from '../support/app';
import { createListing, createPost, reportPost, sendChatMessage } from '../support/community';
import { createResident } from '../support/members';
import { API_URL } from '../support/ports';

const PHOTO_PATH = 'server/dev/seed/pictures/community-plant.png';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

test('acceptance check 8: the third report hides a post from the feed', async ({ page }) => {
  const author = await createResident('109', '101');
  const post = await createPost(author, 'Earn money fast');
  await reportPost(await createResident('109', '102'), post);
  await reportPost(await createResident('109', '103'), post);
  await openApp(page, await createResident('109', '104'), '/community');
  await expect(getVisibleText(page, 'Earn money fast')).toBeVisible();

  await getButton(page, 'Post options').first().click();
  await getButton(page, 'Report post').click();
  await getButton(page, 'Spam or advertising').click();

  await expect(getVisibleText(page, 'Earn money fast')).toHaveCount(0);
  expect(await author.get(`/posts/${post.id}`)).toMatchObject({ status: 'hidden' });
  await (await logIn('manager')).post('/content-removals', { targetKind: 'post', targetId: post.id, reason: 'Spam' });
});

test('acceptance check 11: offline, cached notices show and posting is blocked with a banner', async ({ page }) => {
  const resident = await createResident('109', '201');
  await openApp(page, resident, '/notices');
  await expect(getVisibleText(page, /저수조 청소로 단수돼요/)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('madang.cache')?.includes('"notices",""'));
  await setOnline(page, false);

  await page.reload();
  await expect(getVisibleText(page, /저수조 청소로 단수돼요/)).toBeVisible();
  await page.goto('/community');
  await getButton(page, 'New post').click();
  await getTextbox(page, 'Text').fill('Written offline');
  await getButton(page, 'Post').click();

  await expect(getVisibleText(page, 'You are offline. Try again once you are connected.')).toBeVisible();
  await expect(getTextbox(page, 'Text')).toHaveValue('Written offline');
  expect((await resident.get('/posts?search=Written offline')).items).toEqual([]);
});

test('acceptance check 12: a sold listing refuses a message with "Listing closed"', async ({ page }) => {
  const [seller, buyer] = [await createResident('109', '301'), await createResident('109', '302')];
  const listing = await createListing(seller, 'Desk');
  const chat = await buyer.put(`/listings/${listing.id}/chat`);
  await sendChatMessage(buyer, chat, 'Is it available?');
  await seller.put(`/listings/${listing.id}/state`, { state: 'sold' });
  await openApp(page, buyer, `/chats/${chat.id}`);

  await getTextbox(page, 'Write a message').fill('I will take it');
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, 'Listing closed')).toBeVisible();
  await expect(getVisibleText(page, 'Is it available?')).toBeVisible();
  expect((await seller.get(`/chats/${chat.id}/messages`)).items).toHaveLength(1);
  await seller.send('DELETE', `/listings/${listing.id}`);
});

test('a draft keeps its text and photo through a failed upload and a restart', async ({ page }) => {
  const author = await createResident('109', '401');
  await openApp(page, author, '/posts/new');
  await getTextbox(page, 'Text').fill('Whose plant is this?');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await getButton(page, 'Continue').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await page.route(`${API_URL}/media`, (route) => route.abort());
  await getButton(page, 'Post').click();
  await expect(getVisibleText(page, 'The server cannot be reached')).toBeVisible();
  await page.unroute(`${API_URL}/media`);

  await page.reload();
  await getButton(page, 'Post').click();

  await expect(getVisibleText(page, 'Posted', { exact: true })).toBeVisible();
  const { items } = await author.get('/posts?search=Whose plant');
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual([1]);
  await author.send('DELETE', `/posts/${items[0].id}`);
});

test('a buyer starts a chat and sees the answer live', async ({ page }) => {
  const seller = await createResident('109', '501');
  const listing = await createListing(seller, 'Bookshelf');
  await openApp(page, await createResident('109', '502'), '/market');
  await getVisibleText(page, 'Bookshelf').click();
  await getButton(page, 'Chat with the seller').click();
  await getTextbox(page, 'Write a message').fill('How tall is it?');
  await getButton(page, 'Send').click();
  await expect(getTextbox(page, 'Write a message')).toHaveValue('');

  await sendChatMessage(seller, (await seller.get('/chats')).items[0], '120 cm');

  await expect(getVisibleText(page, '120 cm')).toBeVisible();
  await seller.send('DELETE', `/listings/${listing.id}`);
});

test('a long chat opens at its latest message and loads earlier ones on scrolling up', async ({ page }) => {
  const [seller, buyer] = [await createResident('109', '601'), await createResident('109', '602')];
  const listing = await createListing(seller, 'Sofa');
  const chat = await buyer.put(`/listings/${listing.id}/chat`);
  for (let number = 1; number <= 60; number++) await sendChatMessage(buyer, chat, `Message ${number}.`);
  await openApp(page, seller, `/chats/${chat.id}`);
  await expect(getVisibleText(page, 'Message 60.')).toBeInViewport();

  await page.mouse.move(300, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getVisibleText(page, 'Message 1.')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await seller.send('DELETE', `/listings/${listing.id}`);
});

test('a resident files a defect, sees it resolved and rates it', async ({ page }) => {
  const resident = await createResident('109', '701');
  await openApp(page, resident, '/complaints');
  await getButton(page, 'New request').click();
  await page.getByRole('radio', { name: /Defect repair/ }).click();
  await getTextbox(page, 'Location').fill('Kitchen');
  await getTextbox(page, 'Details').fill('The tap drips');
  await getButton(page, 'Submit').click();
  await expect(getVisibleText(page, 'Timeline')).toBeVisible();
  const [{ id }] = (await resident.get('/complaints')).items;

  await (await logIn('manager')).put(`/complaints/${id}/status`, { status: 'resolved', note: 'Washer replaced' });
  await expect(getVisibleText(page, 'Washer replaced')).toBeVisible();
  await page.getByRole('radio', { name: '5 out of 5' }).click();

  await expect(getVisibleText(page, '5 / 5')).toBeVisible();
});
