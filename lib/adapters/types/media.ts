import type { LocalFile } from './core';

/** Photos are compressed JPEGs in the PhotoStore. A cancelled picker resolves to an empty list. */
export type PhotoPicker = {
  pickFromLibrary: (maxCount: number) => Promise<LocalFile[]>;
  takePhoto: () => Promise<LocalFile[]>;
};

/** Keeps picked photos across launches, so that a draft does not lose them. */
export type PhotoStore = {
  /** The current URI of a stored photo, whose directory changes when iOS updates the app. Any other URI is unchanged. */
  resolveUri: (uri: string) => string;
  deletePhotos: (shouldDelete: (fileName: string) => boolean) => void;
};

export type AudioSource = { uri: string; headers: Record<string, string> };

/** Times are in seconds. `duration` is 0 until the audio has loaded. */
export type AudioStatus = { isPlaying: boolean; position: number; duration: number; hasFailed?: boolean };

export type AudioPlayback = {
  /** Starts again from the beginning when the audio has finished. */
  play: () => Promise<void>;
  pause: () => void;
  seekTo: (position: number) => Promise<void>;
  release: () => void;
};

export type MediaAdapters = {
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  /** Loads the audio without playing it. */
  openAudio: (source: AudioSource, onStatus: (status: AudioStatus) => void) => Promise<AudioPlayback>;
};
