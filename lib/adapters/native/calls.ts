import { createElement, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';

import type { CallAdapters, VideoViewProps } from '@/lib/adapters/types/calls';

const RINGTONE_SECONDS = 45;
/** The library does not repeat a pattern. Android alternates pauses and pulses, and iOS pulses after each pause. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RINGTONE_SECONDS).fill(1000)];
/** iOS has no tone generator, and would play one of its ringtones in place of the bundled tone. */
const RINGBACK_TONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';

let isSpeakerDefault = false;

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

/** A forced route ignores headsets. The library documents null for the default route, but its types omit it. */
function setSpeaker(isOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn((isOn === isSpeakerDefault ? null : isOn) as boolean);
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
      // Unlike React Native's Vibration, the library's respects Android's silent mode.
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RINGTONE_SECONDS);
      return () => InCallManager.stopRingtone();
    },
    startAudio: ({ video, playsRingback }) => {
      isSpeakerDefault = video;
      InCallManager.start({ media: video ? 'video' : 'audio', ringback: playsRingback ? RINGBACK_TONE : '' });
    },
    stopRingback: () => InCallManager.stopRingback(),
    setSpeaker,
    stopAudio: () => InCallManager.stop(),
  },
};
