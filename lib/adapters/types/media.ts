import type { LocalFile } from './core';

/** Photos are compressed JPEGs. A cancelled picker resolves to an empty list. */
export type PhotoPicker = {
  pickFromLibrary: (maxCount: number) => Promise<LocalFile[]>;
  takePhoto: () => Promise<LocalFile[]>;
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
  /** Loads the audio without playing it. */
  openAudio: (source: AudioSource, onStatus: (status: AudioStatus) => void) => Promise<AudioPlayback>;
};
