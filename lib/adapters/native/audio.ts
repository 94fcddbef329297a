import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { MediaAdapters } from '@/lib/adapters/types/media';

const STATUS_INTERVAL_MS = 250;

export const openAudio: MediaAdapters['openAudio'] = async (source, onStatus) => {
  // By default a pause deactivates the iOS audio session 100 ms later, which would silence a call that has just started.
  const player = createAudioPlayer(source, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    onStatus({
      isPlaying: status.playing && !status.didJustFinish,
      position: status.currentTime,
      duration: status.duration > 0 ? status.duration : 0,
      hasFailed: Boolean(status.error),
    });
    if (!status.didJustFinish) return;
    // Android would otherwise play again after the seek.
    player.pause();
    void player.seekTo(0);
  });
  return {
    play: async () => {
      // The user asked for the sound, so the silent switch does not apply.
      await setAudioModeAsync({ playsInSilentMode: true });
      player.play();
    },
    pause: () => player.pause(),
    seekTo: (position) => player.seekTo(position),
    release: () => {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
};
