import { randomUUID } from 'node:crypto';

export function createPost(author, text) {
  return author.post('/posts', { id: randomUUID(), topic: 'general', text, photoUrls: [] });
}

export function createListing(seller, title) {
  return seller.post('/listings', {
    id: randomUUID(),
    title,
    description: '',
    price: 5000,
    state: 'onSale',
    photoUrls: [],
  });
}

export function sendChatMessage(sender, chat, text) {
  return sender.post(`/chats/${chat.id}/messages`, { id: randomUUID(), text });
}

export function reportPost(reporter, post) {
  return reporter.post('/reports', { targetKind: 'post', targetId: post.id, reason: 'spam' });
}
