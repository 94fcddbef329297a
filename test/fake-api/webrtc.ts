import { fakeAdapters } from '@/dev/adapters';

/** Records what the app does with the standard interface. */
export class FakePeerConnection {
  connectionState = 'new';
  private listeners = {};
  createOffer = jest.fn(async () => ({ type: 'offer', sdp: 'offer-sdp' }));
  createAnswer = jest.fn(async () => ({ type: 'answer', sdp: 'answer-sdp' }));
  setLocalDescription = jest.fn(async () => undefined);
  setRemoteDescription = jest.fn(async () => undefined);
  addIceCandidate = jest.fn(async () => undefined);
  addTrack = jest.fn();
  addTransceiver = jest.fn();
  close = jest.fn();

  addEventListener(name, listener) {
    this.listeners[name] = listener;
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.listeners['connectionstatechange']();
  }
}

export function buildStream(constraints) {
  const tracks = ['audio', 'video'].filter((kind) => constraints[kind]).map((kind) => ({ kind, enabled: true }));
  return {
    getTracks: () => tracks,
    getAudioTracks: () => tracks.filter(({ kind }) => kind === 'audio'),
    getVideoTracks: () => tracks.filter(({ kind }) => kind === 'video'),
  };
}

export function createCallDevice() {
  const connection = new FakePeerConnection();
  const stopRingtone = jest.fn();
  return {
    ...fakeAdapters.callDevice,
    connection,
    stopRingtone,
    createPeerConnection: () => connection,
    getUserMedia: jest.fn(async (constraints) => buildStream(constraints)),
    releaseStream: jest.fn(),
    startRingtone: jest.fn(() => stopRingtone),
    setSpeaker: jest.fn(),
    VideoView: () => null,
  };
}
