import { createAudioPlayer } from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { mediaAdapters } from '@/lib/adapters/native/media';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('@/lib/adapters/native/photo-store', () => ({ storePhoto: async (uri) => `stored:${uri}` }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function pickPhoto(width, height) {
  const image = { saveAsync: async () => ({ uri: 'file:///compressed.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.heic', width, height }] });
  return { context, photos: await mediaAdapters.photoPicker.pickFromLibrary(5) };
}

it('limits the longer side of a portrait photo', async () => {
  const { context } = await pickPhoto(3000, 4000);

  expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
});

it('converts a small photo to JPEG without enlarging it', async () => {
  const { context, photos } = await pickPhoto(800, 600);

  expect(context.resize).not.toHaveBeenCalled();
  expect(photos).toEqual([{ uri: 'stored:file:///compressed.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' }]);
});

it('returns no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaAdapters.photoPicker.pickFromLibrary(5)).toEqual([]);
});

it('leaves the audio session active when it pauses, for a call that may have started', async () => {
  createAudioPlayer.mockReturnValue({ addListener: jest.fn() });

  await mediaAdapters.openAudio({ uri: 'http://madang.test/media/voice.mp3', headers: {} }, jest.fn());

  expect(createAudioPlayer.mock.lastCall[1]).toMatchObject({ keepAudioSessionActive: true });
});

it('pauses and rewinds audio that has finished', async () => {
  const player = { addListener: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  await mediaAdapters.openAudio({ uri: 'http://madang.test/media/voice.mp3', headers: {} }, jest.fn());

  player.addListener.mock.calls[0][1]({ playing: true, didJustFinish: true, currentTime: 12, duration: 12 });

  expect(player.pause).toHaveBeenCalled();
  expect(player.seekTo).toHaveBeenCalledWith(0);
});
