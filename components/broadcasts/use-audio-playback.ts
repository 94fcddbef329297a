import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useAdapters } from '@/lib/adapters';
import type { AudioPlayback, AudioStatus } from '@/lib/adapters/types/media';
import { buildApiUrl, getAccessToken } from '@/lib/api/client';
import { useCallSession } from '@/lib/calls/call-store';

const loadingStatus: AudioStatus = { isPlaying: false, position: 0, duration: 0 };
const failedStatus: AudioStatus = { ...loadingStatus, hasFailed: true };

type Playback = AudioStatus & { togglePlayback: () => void; seekTo: (position: number) => void };

/** Holds the audio at `url` while the screen is in front. A call pauses it. */
export function useAudioPlayback(url: string, playsOnLoad: boolean): Playback {
  const { openAudio } = useAdapters();
  const [status, setStatus] = useState(loadingStatus);
  const playbackRef = useRef<AudioPlayback>(undefined);
  const playsOnLoadRef = useRef(playsOnLoad);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      const reportStatus = (next: AudioStatus): void => void (isFocused && setStatus(next));
      async function loadAudio(): Promise<void> {
        const headers = { Authorization: `Bearer ${await getAccessToken()}` };
        const playback = await openAudio({ uri: buildApiUrl(url), headers }, reportStatus);
        if (!isFocused) return playback.release();
        playbackRef.current = playback;
        if (playsOnLoadRef.current) await playback.play();
        playsOnLoadRef.current = false;
      }
      loadAudio().catch(() => reportStatus(failedStatus));
      const unsubscribe = useCallSession.subscribe(() => playbackRef.current?.pause());
      return () => {
        isFocused = false;
        unsubscribe();
        playbackRef.current?.release();
        playbackRef.current = undefined;
        setStatus(loadingStatus);
      };
    }, [url, openAudio]),
  );

  const reportFailure = (): void => setStatus(failedStatus);
  return {
    ...status,
    togglePlayback: () =>
      status.isPlaying ? playbackRef.current?.pause() : void playbackRef.current?.play().catch(reportFailure),
    seekTo: (position) => void playbackRef.current?.seekTo(position).catch(reportFailure),
  };
}
