import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { LocalFile } from '@/lib/adapters/types/core';
import type { MediaAdapters } from '@/lib/adapters/types/media';

import { openAudio } from './audio';
import { photoStore, storePhoto } from './photo-store';

const MAX_PHOTO_SIDE = 2048;
const JPEG_QUALITY = 0.8;

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) {
    context.resize(width >= height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: await storePhoto(saved.uri), name: 'photo.jpg', mimeType: 'image/jpeg' };
  } finally {
    image.release();
    context.release();
  }
}

/** Compresses one photo at a time, because each decoded bitmap takes tens of megabytes. */
async function compressPhotos({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  const photos: LocalFile[] = [];
  for (const asset of assets ?? []) photos.push(await compressPhoto(asset));
  return photos;
}

export const mediaAdapters: MediaAdapters = {
  openAudio,
  photoStore,
  photoPicker: {
    pickFromLibrary: async (maxCount) =>
      compressPhotos(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }),
      ),
    takePhoto: async () => compressPhotos(await launchCameraAsync({ mediaTypes: 'images' })),
  },
};
