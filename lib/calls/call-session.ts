import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/lib/adapters';
import { ApiError } from '@/lib/api/error';
import { endCall, sendCallHeartbeat, sendCallSignal } from '@/lib/api/generated/calls';
import type { Call, CallSetup, CallSignal, CallStatus } from '@/lib/api/generated/madang.schemas';
import { subscribeToTopic } from '@/lib/api/live';

import { buildInitialState, type CallPhase, type CallState, isOpenPhase } from './call-state';
import { addLocalTracks, openLocalStream, selectCamera } from './local-media';
import { Negotiator } from './negotiator';

const HEARTBEAT_INTERVAL_MS = 4000;
const CONNECT_TIMEOUT_MS = 30_000;
/** The server ends the ringing after 45 s. This applies when it cannot be reached. */
const RING_TIMEOUT_MS = 60_000;

/** One call on this phone, from its start or acceptance until its devices are released. */
export class CallSession {
  readonly call: Call;
  readonly store: StoreApi<CallState>;
  private readonly cleanups: (() => void)[] = [];
  private negotiator?: Negotiator;
  private queue: Promise<void> = Promise.resolve();
  /** When the call fails unless it is connected by then. */
  private deadline: number;

  constructor(
    private readonly adapters: Adapters,
    private readonly setup: CallSetup,
  ) {
    this.call = setup.call;
    this.store = createStore(() => buildInitialState(setup.call));
    this.deadline = Date.now() + (setup.call.status === 'ringing' ? RING_TIMEOUT_MS : CONNECT_TIMEOUT_MS);
  }

  start(): void {
    const { id, status, video } = this.call;
    if (status !== 'ringing' && status !== 'active') return this.applyStatus(status);
    const { callDevice } = this.adapters;
    callDevice.startAudio({ video, playsRingback: status === 'ringing' });
    const sendHeartbeat = (): void => void this.sendHeartbeat();
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    this.cleanups.push(
      callDevice.stopAudio,
      () => clearInterval(timer),
      subscribeToTopic('calls', sendHeartbeat),
      // Android pauses timers in the background, but still delivers the WebSocket's heartbeat.
      subscribeToTopic('heartbeat', sendHeartbeat),
      subscribeToTopic<{ callId: string; signal: CallSignal }>('call-signal', ({ callId, signal }) => {
        if (callId === id) this.receiveSignal(signal);
      }),
    );
    this.enqueueStep(() => this.openConnection());
  }

  hangUp(phase: 'ended' | 'failed' = 'ended'): void {
    if (!this.isOpen()) return;
    this.finish(phase);
    // When this request is lost, the server ends the call on the missing heartbeat.
    endCall(this.call.id, { failed: phase === 'failed' }).catch(() => undefined);
  }

  toggleMicrophone(): void {
    const { localStream, microphone } = this.store.getState();
    for (const track of localStream?.getAudioTracks() ?? []) track.enabled = microphone === 'off';
    this.store.setState({ microphone: microphone === 'off' ? 'on' : 'off' });
  }

  toggleCamera(): void {
    const { localStream, camera } = this.store.getState();
    for (const track of localStream?.getVideoTracks() ?? []) track.enabled = camera === 'off';
    this.store.setState({ camera: camera === 'off' ? 'on' : 'off' });
    this.sendCameraState();
  }

  /** A phone with one camera keeps it. */
  switchCamera(): void {
    const { localStream, isFrontCamera } = this.store.getState();
    if (!localStream) return;
    selectCamera(localStream, !isFrontCamera).then(
      () => this.store.setState({ isFrontCamera: !isFrontCamera }),
      () => undefined,
    );
  }

  toggleSpeaker(): void {
    const isSpeakerOn = !this.store.getState().isSpeakerOn;
    this.adapters.callDevice.setSpeaker(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  private isOpen(): boolean {
    return isOpenPhase(this.store.getState().phase);
  }

  /** Runs the steps that touch the peer connection one at a time. A failed step fails the call. */
  private enqueueStep(step: () => Promise<void> | undefined): void {
    this.queue = this.queue.then(() => (this.isOpen() ? step() : undefined)).catch(() => this.hangUp('failed'));
  }

  private async openConnection(): Promise<void> {
    const { callDevice } = this.adapters;
    const localStream = await openLocalStream(this.adapters, this.call);
    const releaseStream = (): void => localStream && callDevice.releaseStream(localStream);
    if (!this.isOpen()) return releaseStream();
    this.cleanups.push(releaseStream);
    const connection = callDevice.createPeerConnection({ iceServers: this.setup.iceServers });
    this.cleanups.push(() => connection.close());
    this.negotiator = new Negotiator(connection, (signal) => this.sendSignal(signal));
    connection.addEventListener('connectionstatechange', () => this.applyConnectionState(connection.connectionState));
    connection.addEventListener('track', ({ track, streams }) => {
      if (track.kind === 'video') this.store.setState({ remoteVideo: streams[0] });
    });
    addLocalTracks(connection, localStream, this.call);
    this.store.setState({
      localStream,
      microphone: localStream?.getAudioTracks().length ? 'on' : 'unavailable',
      camera: localStream?.getVideoTracks().length ? 'on' : 'unavailable',
    });
  }

  private async sendHeartbeat(): Promise<void> {
    if (Date.now() > this.deadline) return this.hangUp('failed');
    try {
      this.applyStatus((await sendCallHeartbeat(this.call.id)).status);
    } catch (error) {
      // The media does not depend on the server, so only a refusal ends the call.
      if (error instanceof ApiError && [401, 403, 404].includes(error.status)) this.finish('failed');
    }
  }

  private applyStatus(status: CallStatus): void {
    if (status === 'ringing') return;
    if (status !== 'active') return this.finish(status === 'cancelled' ? 'ended' : status);
    if (this.store.getState().phase === 'outgoing') {
      this.adapters.callDevice.stopRingback();
      this.startConnecting('connecting');
    }
    if (this.call.involvement === 'placed' && this.store.getState().phase !== 'connected') {
      this.enqueueStep(() => this.negotiator?.sendOfferIfDue());
    }
  }

  private applyConnectionState(connectionState: RTCPeerConnectionState): void {
    if (!this.isOpen()) return;
    const { phase, isSpeakerOn, connectTime = Date.now() } = this.store.getState();
    if (connectionState === 'connected') {
      this.deadline = Infinity;
      this.store.setState({ phase: 'connected', connectTime });
      // On iOS, WebRTC resets the audio route when the media starts.
      this.adapters.callDevice.setSpeaker(isSpeakerOn);
      this.sendCameraState();
    } else if (phase === 'connected') {
      this.startConnecting('reconnecting');
    }
  }

  private startConnecting(phase: 'connecting' | 'reconnecting'): void {
    this.deadline = Date.now() + CONNECT_TIMEOUT_MS;
    this.store.setState({ phase });
  }

  private receiveSignal(signal: CallSignal): void {
    if (signal.type === 'camera') this.store.setState({ isRemoteCameraOn: signal.enabled === true });
    else this.enqueueStep(() => this.negotiator?.receiveSignal(signal));
  }

  /** The negotiation recovers from a lost signal. */
  private sendSignal(signal: CallSignal): void {
    sendCallSignal(this.call.id, signal).catch(() => undefined);
  }

  private sendCameraState(): void {
    const { phase, camera } = this.store.getState();
    if (phase === 'connected' && camera !== 'unavailable')
      this.sendSignal({ type: 'camera', negotiation: 0, enabled: camera === 'on' });
  }

  private finish(phase: CallPhase): void {
    if (!this.isOpen()) return;
    this.store.setState({ phase, localStream: undefined, remoteVideo: undefined });
    for (const cleanUp of this.cleanups.reverse()) cleanUp();
  }
}
