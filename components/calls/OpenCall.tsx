import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Callout, Text } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { CallSession } from '@/lib/calls/call-session';
import { closeCallSession } from '@/lib/calls/call-store';
import { usesCamera } from '@/lib/calls/local-media';
import { formatElapsedTime } from '@/lib/utils/duration';

import { CallControl } from './CallControl';
import { CallLayout } from './CallLayout';
import { OpenDoorButton } from './OpenDoorButton';

function CallTimer({ connectTime }: { connectTime: number }): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text tabular role="timer" color="textSecondary">
      {formatElapsedTime(Math.max(0, now - connectTime) / 1000)}
    </Text>
  );
}

/** A call that is outgoing, connecting, connected or reconnecting. */
export function OpenCall({ session }: { session: CallSession }): ReactElement {
  const { t } = useTranslation();
  const { callDevice, openSettings } = useAdapters();
  const { call } = session;
  const state = useStore(session.store);
  const { phase, connectTime, microphone, camera, localStream, remoteVideo } = state;
  const hasCamera = camera === 'on' || camera === 'off';
  const status = (
    <View className="flex-row gap-2">
      <Text aria-live="polite" color={phase === 'reconnecting' ? 'warning' : 'textSecondary'}>
        {t(`calls.phases.${phase}`)}
      </Text>
      {connectTime !== undefined && <CallTimer connectTime={connectTime} />}
    </View>
  );
  return (
    <CallLayout
      call={call}
      status={status}
      video={
        connectTime !== undefined &&
        state.isRemoteCameraOn &&
        remoteVideo && <callDevice.VideoView stream={remoteVideo} />
      }
      preview={
        camera === 'on' &&
        localStream && <callDevice.VideoView isPreview isMirrored={state.isFrontCamera} stream={localStream} />
      }
    >
      {microphone === 'unavailable' && (
        <View role="alert">
          <Callout tone="warning" icon="microphone-off" message={t('calls.receiveOnly')} />
          <Button variant="link" label={t('common.openSettings')} onPress={() => void openSettings()} />
        </View>
      )}
      {camera === 'unavailable' && usesCamera(call) && (
        <Callout icon="video-off-outline" message={t('calls.voiceOnly')} />
      )}
      {call.kind === 'fromIntercom' && <OpenDoorButton callId={call.id} />}
      <View className="flex-row justify-center">
        <CallControl
          icon="microphone-off"
          label={t('calls.mute')}
          isChecked={microphone === 'off' || microphone === 'unavailable'}
          disabled={microphone !== 'on' && microphone !== 'off'}
          onPress={() => session.toggleMicrophone()}
        />
        <CallControl
          icon="volume-high"
          label={t('calls.speaker')}
          isChecked={state.isSpeakerOn}
          onPress={() => session.toggleSpeaker()}
        />
        {hasCamera && (
          <>
            <CallControl
              icon={camera === 'on' ? 'video' : 'video-off'}
              label={t('calls.camera')}
              isChecked={camera === 'on'}
              onPress={() => session.toggleCamera()}
            />
            <CallControl
              icon="camera-flip-outline"
              label={t('calls.switchCamera')}
              disabled={camera === 'off'}
              onPress={() => session.switchCamera()}
            />
          </>
        )}
      </View>
      <View className="w-32 flex-row self-center">
        <CallControl variant="hangUp" icon="phone-hangup" label={t('calls.hangUp')} onPress={closeCallSession} />
      </View>
    </CallLayout>
  );
}
