import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeAdapters } from '@/dev/adapters';
import { useSimulatedDevice } from '@/dev/device';

import { FakeApi, Refusal } from '../fake-api/server';
import { renderApp } from '../support/render-app';

const broadcast = {
  id: 'broadcast-1',
  text: '단수 안내',
  buildings: ['102'],
  status: 'synthesising',
  sendAt: '2027-03-10T01:00:00Z',
};
const photo = { uri: 'file:///photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

async function fillNoticeForm(api, adapters = {}) {
  await renderApp(api, '/manager/notices/new', { adapters });
  fireEvent.changeText(await screen.findByLabelText('Title'), '단수');
  fireEvent.changeText(screen.getByLabelText('Text'), '내용');
}

async function scheduleNoticeAt(time) {
  fireEvent.press(screen.getByRole('switch', { name: 'Publish later' }));
  fireEvent.changeText(await screen.findByLabelText('Time'), time);
  fireEvent.press(screen.getByRole('button', { name: 'Schedule' }));
}

it('hides a denied camera and keeps the other attach options', async () => {
  useSimulatedDevice.setState({ permissions: { camera: 'denied' } });

  await renderApp(new FakeApi('manager'), '/manager/notices/new');

  expect(await screen.findByRole('button', { name: 'Library' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull());
});

it('does not upload a photo again when the notice is resubmitted', async () => {
  useSimulatedDevice.setState({ permissions: { photos: 'granted' } });
  const api = new FakeApi('manager')
    .on('POST /media', () => ({ url: '/media/photo.jpg' }))
    .on('POST /notices', () => Promise.reject(new Refusal(503, 'unavailable')));
  await fillNoticeForm(api, {
    photoPicker: { pickFromLibrary: async () => [photo] },
    files: { ...fakeAdapters.files, toUploadPart: async () => 'content' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Library' }));
  await screen.findByRole('img', { name: 'Photo 1' });

  for (const requestCount of [1, 2]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Publish', disabled: false }));
    await waitFor(() => expect(api.getRequests('POST /notices')).toHaveLength(requestCount));
  }

  expect(api.getRequests('POST /media')).toHaveLength(1);
  expect(api.getRequests('POST /notices')[1].body.attachmentUrls).toEqual(['/media/photo.jpg']);
});

it("schedules a notice in the complex's time zone", async () => {
  const api = new FakeApi('manager').on('POST /notices', () => ({}));
  await fillNoticeForm(api);

  await scheduleNoticeAt('1830');

  await waitFor(() => expect(api.getRequests('POST /notices')[0]?.body.publishAt).toBe('2027-03-10T09:30:00.000Z'));
});

it('refuses a schedule in the past beside its field', async () => {
  await fillNoticeForm(new FakeApi('manager'));

  await scheduleNoticeAt('0900');

  expect(await screen.findByText('Choose a later time within a year')).toBeOnTheScreen();
});

it('counts decomposed Hangul and emoji as one character each', async () => {
  await renderApp(new FakeApi('manager'), '/manager/broadcasts/new');

  fireEvent.changeText(await screen.findByLabelText('Announcement'), `${'방송'.normalize('NFD')}📢`);

  expect(await screen.findByText('3 / 500 characters')).toBeOnTheScreen();
});

it('offers a retry when a live event reports the failure of a broadcast', async () => {
  const api = new FakeApi('manager').on('GET /broadcasts/:id', () => broadcast);
  await renderApp(api, '/broadcasts/broadcast-1');
  await screen.findByText('Synthesising');

  api.on('GET /broadcasts/:id', () => ({ ...broadcast, status: 'failed' }));
  act(() => api.publishEvent('broadcasts'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('plays a broadcast only on request', async () => {
  const playback = { play: jest.fn(async () => undefined), pause: jest.fn(), release: jest.fn() };
  const openAudio = async (_source, onStatus) => {
    onStatus({ isPlaying: false, position: 0, duration: 12 });
    return playback;
  };
  const api = new FakeApi().on('GET /broadcasts/:id', () => ({
    ...broadcast,
    status: 'sent',
    audioUrl: '/media/voice.mp3',
  }));
  await renderApp(api, '/broadcasts/broadcast-1', { adapters: { openAudio } });
  await screen.findByText('0:12');
  expect(playback.play).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Play' }));

  expect(playback.play).toHaveBeenCalledTimes(1);
});
