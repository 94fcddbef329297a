import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { fakeAdapters } from '@/dev/adapters';
import { useSimulatedDevice } from '@/dev/device';

import { buildPage } from '../fake-api/factories';
import { FakeApi, Refusal } from '../fake-api/server';
import { pressButton, typeText } from '../support/interactions';
import { renderApp, setOnline } from '../support/render-app';

const createdAt = '2027-03-10T00:30:00Z';
const neighbour = { id: 'user-2', nickname: '달리는곰' };
const post = {
  id: 'post-1',
  author: neighbour,
  topic: 'news',
  text: '같이 달려요',
  photoUrls: [],
  status: 'visible',
  liked: false,
  likeCount: 2,
  commentCount: 0,
  createdAt,
};
const listing = {
  id: 'listing-1',
  seller: neighbour,
  title: '화분',
  description: '',
  price: 0,
  photoUrls: [],
  state: 'onSale',
  chatCount: 0,
  createdAt,
};
const chat = {
  id: 'chat-1',
  listing,
  counterpart: neighbour,
  state: 'open',
  lastMessage: '',
  unreadCount: 0,
  updatedAt: createdAt,
};

const rejectWithTimeout = () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'));

function buildChatApi(messages = [], overrides = {}) {
  return new FakeApi()
    .on('GET /chats/:id', () => ({ ...chat, ...overrides }))
    .on('GET /chats/:id/messages', () => buildPage(messages));
}

describe('board', () => {
  it('requests the comments of a post without waiting for the post', async () => {
    const api = new FakeApi()
      .on('GET /posts/:id', () => new Promise(() => undefined))
      .on('GET /posts/:id/comments', () => buildPage([]));

    await renderApp(api, '/posts/post-1');

    await waitFor(() => expect(api.getRequests('GET /posts/:id/comments')).toHaveLength(1));
  });

  it('shows a deleted account as a former resident', async () => {
    await renderApp(
      new FakeApi().on('GET /posts', () => buildPage([{ ...post, author: undefined }])),
      '/community',
    );

    expect(await screen.findByText('Former resident')).toBeOnTheScreen();
  });

  it('shows a like at once and reverts it when the server refuses', async () => {
    let refuseLike;
    const api = new FakeApi()
      .on('GET /posts', () => buildPage([post]))
      .on('PUT /posts/:id/like', () => new Promise((_, reject) => (refuseLike = reject)));
    await renderApp(api, '/community');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Likes 2' }));
    expect(await screen.findByRole('checkbox', { name: 'Likes 3' })).toBeChecked();
    await act(async () => refuseLike(new Refusal(503, 'unavailable')));

    expect(await screen.findByRole('checkbox', { name: 'Likes 2' })).not.toBeChecked();
  });
});

describe('drafts', () => {
  it('blocks posting offline and keeps the text', async () => {
    const api = new FakeApi().on('POST /posts', () => post);
    await renderApp(api, '/posts/new');
    await typeText('Text', '장갑을 주웠어요');
    await setOnline(false);

    await pressButton('Post');

    expect(await screen.findByText('You are offline. Try again once you are connected.')).toBeOnTheScreen();
    expect(api.getRequests('POST /posts')).toHaveLength(0);
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('장갑을 주웠어요');
  });

  it('resubmits a reopened draft with the id of the attempt that timed out', async () => {
    const api = new FakeApi().on('POST /posts', rejectWithTimeout).on('GET /posts', () => buildPage([post]));
    await renderApp(api, '/community');
    await pressButton('New post');
    await typeText('Text', '장갑을 주웠어요');
    await pressButton('Post');
    await screen.findByText('The server is not responding');
    await pressButton('Back');

    await pressButton('New post');
    await pressButton('Post');

    await waitFor(() => expect(api.getRequests('POST /posts')).toHaveLength(2));
    const [first, second] = api.getRequests('POST /posts');
    expect(second.body).toEqual(first.body);
  });

  it('starts empty after a successful post', async () => {
    await renderApp(
      new FakeApi().on('POST /posts', () => post).on('GET /posts', () => buildPage([post])),
      '/community',
    );
    await pressButton('New post');
    await typeText('Text', '장갑을 주웠어요');
    await pressButton('Post');

    await pressButton('New post');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
  });

  it('resends a message that timed out with the same id', async () => {
    const api = buildChatApi().on('POST /chats/:id/messages', rejectWithTimeout);
    await renderApp(api, '/chats/chat-1');
    await typeText('Write a message', '살게요');
    await pressButton('Send');
    await screen.findByText('The server is not responding');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());

    await pressButton('Send');

    await waitFor(() => expect(api.getRequests('POST /chats/:id/messages')).toHaveLength(2));
    const [first, second] = api.getRequests('POST /chats/:id/messages');
    expect(second.body).toEqual(first.body);
  });
});

describe('retry after a timeout', () => {
  const rejectAsDelivered = () => Promise.reject(new Refusal(409, 'id_in_use'));
  const listIds = (api, route) => api.getRequests(route).map(({ body }) => body.id);

  async function sendMessage(api, text) {
    const requestCount = api.getRequests('POST /chats/:id/messages').length;
    await typeText('Write a message', text);
    await pressButton('Send');
    await waitFor(() => expect(api.getRequests('POST /chats/:id/messages')).toHaveLength(requestCount + 1));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  }

  it('keeps the id of a reworded message', async () => {
    const api = buildChatApi().on('POST /chats/:id/messages', rejectWithTimeout);
    await renderApp(api, '/chats/chat-1');
    await sendMessage(api, '살게요');

    await sendMessage(api, '제가 살게요');

    const [firstId, secondId] = listIds(api, 'POST /chats/:id/messages');
    expect(secondId).toBe(firstId);
  });

  it('sends a message with a new id once its earlier wording is known to have arrived', async () => {
    const api = buildChatApi().on('POST /chats/:id/messages', rejectAsDelivered);
    await renderApp(api, '/chats/chat-1');
    await sendMessage(api, '제가 살게요');

    await sendMessage(api, '제가 살게요');

    const [firstId, secondId] = listIds(api, 'POST /chats/:id/messages');
    expect(secondId).not.toBe(firstId);
  });

  it('publishes a post with a new id once its earlier version is known to have arrived', async () => {
    const api = new FakeApi().on('POST /posts', rejectAsDelivered);
    await renderApp(api, '/posts/new');
    await typeText('Text', '전혀 다른 글');
    await pressButton('Post');
    await screen.findByText(/Your earlier version was already sent/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled());

    await pressButton('Post');

    await waitFor(() => expect(api.getRequests('POST /posts')).toHaveLength(2));
    const [first, second] = api.getRequests('POST /posts');
    expect(second.body).toEqual({ ...first.body, id: expect.not.stringMatching(first.body.id) });
  });

  it('uploads the photos again for a post with a new id', async () => {
    useSimulatedDevice.setState({ permissions: { photos: 'granted' } });
    const api = new FakeApi()
      .on('POST /media', () => ({ url: '/media/photo.jpg' }))
      .on('POST /posts', rejectAsDelivered);
    const adapters = {
      photoPicker: {
        pickFromLibrary: async () => [{ uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' }],
      },
      files: { ...fakeAdapters.files, toUploadPart: async () => 'content' },
    };
    await renderApp(api, '/posts/new', { adapters });
    await typeText('Text', '전혀 다른 글');
    await pressButton('Library');
    await screen.findByRole('img', { name: 'Photo 1' });

    for (const requestCount of [1, 2]) {
      fireEvent.press(await screen.findByRole('button', { name: 'Post', disabled: false }));
      await waitFor(() => expect(api.getRequests('POST /posts')).toHaveLength(requestCount));
    }

    expect(api.getRequests('POST /media')).toHaveLength(2);
  });
});

describe('market', () => {
  it('requests the messages of a chat without waiting for the chat', async () => {
    const api = buildChatApi().on('GET /chats/:id', () => new Promise(() => undefined));

    await renderApp(api, '/chats/chat-1');

    await waitFor(() => expect(api.getRequests('GET /chats/:id/messages')).toHaveLength(1));
  });

  it('shows a price of 0 as free', async () => {
    await renderApp(
      new FakeApi().on('GET /listings', () => buildPage([listing])),
      '/market',
    );

    expect(await screen.findByText('Free')).toBeOnTheScreen();
  });

  it('marks an opened chat as read', async () => {
    const api = buildChatApi([{ id: 'message-1', mine: false, text: '안녕하세요', createdAt }], { unreadCount: 1 });
    api.on('PUT /chats/:id/read', () => undefined);

    await renderApp(api, '/chats/chat-1');

    await screen.findByText('안녕하세요');
    await waitFor(() => expect(api.getRequests('PUT /chats/:id/read')).toHaveLength(1));
  });
});
