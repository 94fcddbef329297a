import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components/ui';
import type { Call } from '@/lib/api/generated/madang.schemas';
import type { CallPhase } from '@/lib/calls/call-state';
import { closeCallSession } from '@/lib/calls/call-store';

import { CallLayout } from './CallLayout';

const ENDED_DISPLAY_MS = 2500;

type Props = { call: Call; phase: CallPhase; onCallAgain: () => void };

/** The outcome of a call. A normal end closes by itself. */
export function FinishedCall({ call, phase, onCallAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const canCallAgain = phase !== 'ended' && call.kind !== 'fromIntercom';
  useEffect(() => {
    if (phase !== 'ended') return;
    const timer = setTimeout(closeCallSession, ENDED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);
  return (
    <CallLayout
      call={call}
      status={
        <Text strong role="alert" color={phase === 'ended' ? 'textSecondary' : 'warning'} className="text-center">
          {t(`calls.phases.${phase}`)}
        </Text>
      }
    >
      {phase !== 'ended' && (
        <Text variant="secondary" className="text-center">
          {t(phase === 'failed' ? 'calls.failedHint' : 'calls.notAnsweredHint')}
        </Text>
      )}
      {canCallAgain && <Button icon="phone" label={t('calls.callAgain')} onPress={onCallAgain} />}
      <Button variant="neutral" label={t('common.close')} onPress={closeCallSession} />
    </CallLayout>
  );
}
