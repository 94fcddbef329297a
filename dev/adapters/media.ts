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

/** The browser's file chooser stands in for the library and the camera. */
export const mediaAdapters: MediaAdapters = {
  photoPicker: { pickFromLibrary: pickPhotos, takePhoto: () => pickPhotos(1) },
};
