import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '@/lib/adapters/types/media';

const DIRECTORY_NAME = 'draft-photos';

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

/** Moves a photo out of the cache directory, which the OS can purge while a draft refers to it. Resolves to its URI. */
export async function storePhoto(cacheUri: string): Promise<string> {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  const source = new File(cacheUri);
  const destination = new File(directory, source.name);
  await source.move(destination);
  return destination.uri;
}

export const photoStore: PhotoStore = {
  resolveUri: (uri) => {
    const [, fileName] = uri.split(`/${DIRECTORY_NAME}/`);
    return fileName ? new File(getDirectory(), fileName).uri : uri;
  },
  deletePhotos: (shouldDelete) => {
    const directory = getDirectory();
    if (!directory.exists) return;
    for (const photo of directory.list()) if (shouldDelete(photo.name)) photo.delete();
  },
};
