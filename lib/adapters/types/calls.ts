import type { ComponentType } from 'react';

/** Fills its parent. An `isPreview` video is the user's own, and is drawn above the other one. */
export type VideoViewProps = { stream: MediaStream; isPreview?: boolean; isMirrored?: boolean };

/** The standard WebRTC interface, with the phone's call audio around it. Remote audio plays without a view. */
export type CallDevice = {
  createPeerConnection: (configuration: RTCConfiguration) => RTCPeerConnection;
  getUserMedia: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  /** Stops the tracks and frees the camera and microphone. */
  releaseStream: (stream: MediaStream) => void;
  VideoView: ComponentType<VideoViewProps>;
  /** Plays the ringtone and vibrates until the returned function is called. */
  startRingtone: () => () => void;
  startAudio: (options: { video: boolean; playsRingback: boolean }) => void;
  stopRingback: () => void;
  setSpeaker: (isOn: boolean) => void;
  stopAudio: () => void;
};

export type CallAdapters = { callDevice: CallDevice };
