import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout, Text } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import { getErrorMessage } from '@/lib/api/error';
import { declineCall } from '@/lib/api/generated/calls';
import type { Call } from '@/lib/api/generated/madang.schemas';
import { usesCamera } from '@/lib/calls/local-media';
import { useApiMutation } from '@/lib/hooks/use-api-mutation';
import { useAcceptCall } from '@/lib/hooks/use-calls';
import { usePermission } from '@/lib/hooks/use-permission';

import { CallControl } from './CallControl';
import { CallLayout } from './CallLayout';

/** Stops the ringing when the server's own timeout cannot reach the phone. */
const RING_TIMEOUT_MS = 45_000;

export function IncomingCall({ call, onDismiss }: { call: Call; onDismiss: (callId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { callDevice } = useAdapters();
  const microphone = usePermission('microphone');
  const camera = usePermission('camera');
  const acceptance = useAcceptCall();
  const decline = useApiMutation({ mutationFn: declineCall, invalidates: ['calls'], showsOwnError: true });
  const isRinging = acceptance.isIdle || acceptance.isError;
  const asksPermission = microphone.status === 'undetermined' || (usesCamera(call) && camera.status === 'undetermined');
  const medium = call.video ? 'video' : 'voice';

  useEffect(() => (isRinging ? callDevice.startRingtone() : undefined), [isRinging, callDevice]);
  useEffect(() => {
    const timer = setTimeout(() => onDismiss(call.id), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [call.id, onDismiss]);

  function declineNow(): void {
    decline.mutate(call.id);
    onDismiss(call.id);
  }

  return (
    <CallLayout
      call={call}
      status={
        <Text role="alert" color="textSecondary" className="text-center">
          {t(`calls.incoming.${call.kind === 'fromIntercom' ? 'visitor' : medium}`)}
        </Text>
      }
    >
      {acceptance.error && (
        <Callout tone="danger" icon="alert-circle-outline" message={getErrorMessage(acceptance.error)} />
      )}
      {asksPermission && (
        <Text variant="caption" className="text-center">
          {t(usesCamera(call) ? 'calls.incoming.videoPermissions' : 'calls.incoming.voicePermission')}
        </Text>
      )}
      <View className="flex-row py-4">
        <CallControl
          variant="hangUp"
          icon="phone-hangup"
          label={t('calls.decline')}
          disabled={!isRinging}
          onPress={declineNow}
        />
        <CallControl
          variant="accept"
          icon={call.video ? 'video' : 'phone'}
          label={t('calls.accept')}
          disabled={!isRinging}
          onPress={() => acceptance.mutate(call)}
        />
      </View>
    </CallLayout>
  );
}
