import type { LocalFile } from './core';

/** Photos are compressed JPEGs. A cancelled picker resolves to an empty list. */
export type PhotoPicker = {
  pickFromLibrary: (maxCount: number) => Promise<LocalFile[]>;
  takePhoto: () => Promise<LocalFile[]>;
};

export type MediaAdapters = { photoPicker: PhotoPicker };
