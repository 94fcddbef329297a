import type { Adapters } from '@/lib/adapters';
import type { Call } from '@/lib/api/generated/madang.schemas';

const FRONT_CAMERA = { facingMode: 'user', width: 640, height: 480, frameRate: 24 };

/** A visitor at the intercom is seen, and does not see the home. */
export function usesCamera({ video, kind }: Pick<Call, 'video' | 'kind'>): boolean {
  return video && kind !== 'fromIntercom';
}

/** Opens the permitted devices. Without a microphone and a camera it resolves to undefined, and asks for nothing. */
export async function openLocalStream(
  { callDevice, permissions }: Adapters,
  call: Call,
): Promise<MediaStream | undefined> {
  const audio = (await permissions.microphone.getStatus()) === 'granted';
  const video = usesCamera(call) && (await permissions.camera.getStatus()) === 'granted';
  // A device can be missing or held by another app. The call goes on with less, and the screen says so.
  const withVideo = video
    ? await callDevice.getUserMedia({ audio, video: FRONT_CAMERA }).catch(() => undefined)
    : undefined;
  return withVideo ?? (audio ? callDevice.getUserMedia({ audio }).catch(() => undefined) : undefined);
}

/** Sends the tracks of `stream`. The caller's offer also asks to receive each kind that it cannot send. */
export function addLocalTracks(connection: RTCPeerConnection, stream: MediaStream | undefined, call: Call): void {
  for (const kind of call.video ? ['audio', 'video'] : ['audio']) {
    const track = stream?.getTracks().find((candidate) => candidate.kind === kind);
    if (stream && track) connection.addTrack(track, stream);
    else if (call.involvement === 'placed') connection.addTransceiver(kind, { direction: 'recvonly' });
  }
}

export async function selectCamera(stream: MediaStream, isFront: boolean): Promise<void> {
  await stream.getVideoTracks()[0]?.applyConstraints({ ...FRONT_CAMERA, facingMode: isFront ? 'user' : 'environment' });
}
