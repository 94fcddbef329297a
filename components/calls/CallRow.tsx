import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName, Row, useDialogs } from '@/components/ui';
import type { Call, CallInvolvement } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';
import type { Tone } from '@/lib/theme';

import { useCallPeer } from './use-call-peer';

const involvements: Record<CallInvolvement, { icon: IconName; tone: Tone }> = {
  placed: { icon: 'phone-outgoing-outline', tone: 'primary' },
  answered: { icon: 'phone-incoming-outline', tone: 'info' },
  missed: { icon: 'phone-missed-outline', tone: 'danger' },
  declined: { icon: 'phone-cancel-outline', tone: 'neutral' },
  invited: { icon: 'phone-forward-outline', tone: 'neutral' },
};

export function CallRow({
  call,
  onCallBack,
}: {
  call: Call;
  onCallBack: (call: Call, video: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions } = useDialogs();
  const isLargeText = useLargeText();
  const peer = useCallPeer(call);
  const canCallBack = call.kind !== 'fromIntercom';

  function describeOutcome(): string {
    const { status, involvement, durationSeconds } = call;
    if (status === 'ringing' || status === 'active') return t('calls.history.ongoing');
    if (involvement === 'placed' && durationSeconds === undefined) return t('calls.history.notConnected');
    const label = t(`calls.history.${involvement}`);
    const wasParty = involvement === 'placed' || involvement === 'answered';
    if (!wasParty || durationSeconds === undefined) return label;
    const duration = { minutes: Math.floor(durationSeconds / 60), seconds: durationSeconds % 60 };
    return `${label} ${t(duration.minutes > 0 ? 'calls.history.minutes' : 'calls.history.seconds', duration)}`;
  }

  function offerCallBack(): void {
    showActions({
      title: peer.name,
      actions: [
        { label: t('calls.voice'), icon: 'phone-outline', onPress: () => onCallBack(call, false) },
        { label: t('calls.video'), icon: 'video-outline', onPress: () => onCallBack(call, true) },
      ],
    });
  }

  return (
    <Row
      {...involvements[call.involvement]}
      title={peer.name}
      titleColor={call.involvement === 'missed' ? 'danger' : undefined}
      subtitle={[describeOutcome(), formatter.formatDateTime(call.createdAt)].join(isLargeText ? '\n' : ' · ')}
      trailing={canCallBack && <Icon name={call.video ? 'video-outline' : 'phone-outline'} color="primary" />}
      onPress={canCallBack ? offerCallBack : undefined}
    />
  );
}
