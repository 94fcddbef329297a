import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from '@/lib/adapters/types/core';
import type { MediaAdapters } from '@/lib/adapters/types/media';

const MAX_PHOTO_SIDE = 1280;

/** The result is a data URI, which survives a page reload in a draft. */
async function compressPhoto({ uri }: { uri: string }): Promise<LocalFile> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const size = { width: Math.ceil(bitmap.width * scale), height: Math.ceil(bitmap.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.8), name: 'photo.jpg', mimeType: 'image/jpeg' };
}

async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: maxCount > 1 });
  return Promise.all((assets ?? []).map(compressPhoto));
}

/** An audio element cannot send headers, so the file is downloaded first. */
const openAudio: MediaAdapters['openAudio'] = async ({ uri, headers }, onStatus) => {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const element = new Audio(URL.createObjectURL(await response.blob()));
  const reportStatus = (): void =>
    onStatus({
      isPlaying: !element.paused,
      position: element.currentTime,
      duration: element.duration || 0,
      hasFailed: element.error !== null,
    });
  for (const name of ['loadedmetadata', 'play', 'pause', 'timeupdate', 'error'])
    element.addEventListener(name, reportStatus);
  return {
    play: () => element.play(),
    pause: () => element.pause(),
    seekTo: async (position) => void (element.currentTime = position),
    release: () => {
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
};

/** The browser's file chooser stands in for the library and the camera. */
export const mediaAdapters: MediaAdapters = {
  openAudio,
  photoPicker: { pickFromLibrary: pickPhotos, takePhoto: () => pickPhotos(1) },
  // A data URI is part of its draft, so there is no file to find or delete.
  photoStore: { resolveUri: (uri) => uri, deletePhotos: () => undefined },
};
