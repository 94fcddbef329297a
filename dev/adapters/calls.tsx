import { type ReactElement, useEffect, useRef } from 'react';

import type { CallAdapters, VideoViewProps } from '@/lib/adapters/types/calls';

function VideoView({ stream, isPreview, isMirrored }: VideoViewProps): ReactElement {
  const elementRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (elementRef.current) elementRef.current.srcObject = stream;
  }, [stream]);
  const fit = { objectFit: isPreview ? 'cover' : 'contain', transform: isMirrored ? 'scaleX(-1)' : undefined } as const;
  const style = { position: 'absolute', width: '100%', height: '100%', ...fit } as const;
  return <video ref={elementRef} autoPlay muted playsInline style={style} />;
}

/** A phone plays remote audio by itself, and a browser needs an element. */
function createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
  const connection = new RTCPeerConnection(configuration);
  const speaker = Object.assign(new Audio(), { autoplay: true });
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
  });
  return connection;
}

const ignoreCall = (): void => undefined;

/** The browser's WebRTC. It has no ringtone and no choice of speaker. */
export const callAdapters: CallAdapters = {
  callDevice: {
    createPeerConnection,
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
    VideoView,
    startRingtone: () => ignoreCall,
    startAudio: ignoreCall,
    stopRingback: ignoreCall,
    setSpeaker: ignoreCall,
    stopAudio: ignoreCall,
  },
};
