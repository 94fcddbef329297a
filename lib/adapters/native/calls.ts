import { createElement, type ReactElement } from 'react';
import { StyleSheet, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';

import type { CallAdapters, VideoViewProps } from '@/lib/adapters/types/calls';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const RINGTONE_SECONDS = 45;

// react-native-webrtc implements the parts of the standard classes that calls use, but declares types of its own.
function toNativeStream(stream: MediaStream): WebRTC.MediaStream {
  return stream as unknown as WebRTC.MediaStream;
}

function VideoView({ stream, isPreview, isMirrored }: VideoViewProps): ReactElement {
  return createElement(WebRTC.RTCView, {
    streamURL: toNativeStream(stream).toURL(),
    objectFit: isPreview ? 'cover' : 'contain',
    mirror: isMirrored,
    zOrder: isPreview ? 1 : 0,
    style: StyleSheet.absoluteFill,
  });
}

export const callAdapters: CallAdapters = {
  callDevice: {
    createPeerConnection: (configuration) =>
      new WebRTC.RTCPeerConnection({ iceServers: configuration.iceServers }) as unknown as RTCPeerConnection,
    getUserMedia: async (constraints) =>
      (await WebRTC.mediaDevices.getUserMedia(constraints as object)) as unknown as MediaStream,
    releaseStream: (stream) => {
      for (const track of stream.getTracks()) track.stop();
      toNativeStream(stream).release();
    },
    VideoView,
    startRingtone: () => {
      // The library's own vibration does not repeat. A pattern that is not an array turns it off.
      InCallManager.startRingtone('_DEFAULT_', 0, 'default', RINGTONE_SECONDS);
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      return () => {
        InCallManager.stopRingtone();
        Vibration.cancel();
      };
    },
    startAudio: ({ video, playsRingback }) =>
      InCallManager.start({ media: video ? 'video' : 'audio', ringback: playsRingback ? '_DTMF_' : '' }),
    stopRingback: () => InCallManager.stopRingback(),
    setSpeaker: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
    stopAudio: () => InCallManager.stop(),
  },
};
