import type { Call } from '@/lib/api/generated/madang.schemas';

const openPhases = ['outgoing', 'connecting', 'connected', 'reconnecting'] as const;

export type CallPhase = (typeof openPhases)[number] | 'ended' | 'declined' | 'busy' | 'unanswered' | 'failed';

/** What the call screen shows. */
export type CallState = {
  phase: CallPhase;
  /** When the media first connected, in epoch milliseconds. */
  connectTime?: number;
  localStream?: MediaStream;
  /** Set once the other party sends video. */
  remoteVideo?: MediaStream;
  /** `unavailable` means denied or missing. Both are undefined until the devices have been opened. */
  microphone?: 'on' | 'off' | 'unavailable';
  camera?: 'on' | 'off' | 'unavailable';
  isFrontCamera: boolean;
  isRemoteCameraOn: boolean;
  isSpeakerOn: boolean;
};

export function isOpenPhase(phase: CallPhase): boolean {
  return openPhases.some((openPhase) => openPhase === phase);
}

export function buildInitialState(call: Call): CallState {
  const phase = call.involvement === 'placed' ? 'outgoing' : 'connecting';
  return { phase, isFrontCamera: true, isRemoteCameraOn: true, isSpeakerOn: call.video };
}
