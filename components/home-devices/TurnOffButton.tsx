import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Callout, Row, Sheet, useDialogs } from '@/components/ui';
import type { HomeDevice } from '@/lib/api/generated/madang.schemas';
import { getDeviceStatus } from '@/lib/hooks/use-device-control';
import { useTurnOffHomeDevices } from '@/lib/hooks/use-home-devices';
import { useOnline } from '@/lib/hooks/use-online';
import type { Tone } from '@/lib/theme';

import { deviceTypes, formatDeviceName } from './device-labels';

type Result = 'failed' | 'offline' | 'pending' | 'off';

const resultTones: Record<Result, Tone> = { failed: 'danger', offline: 'warning', pending: 'info', off: 'success' };

function getResult(device: HomeDevice): Result {
  const status = getDeviceStatus(device);
  if (status === 'offline' || status === 'pending') return status;
  return device.on ? 'failed' : 'off';
}

function ResultSummary({ results }: { results: Result[] }): ReactElement {
  const { t } = useTranslation();
  const count = results.filter((result) => result !== 'off').length;
  if (results.includes('pending')) return <Callout icon="timer-sand" message={t('homeDevices.turnOff.waiting')} />;
  if (count > 0)
    return <Callout tone="warning" icon="alert-outline" message={t('homeDevices.turnOff.partial', { count })} />;
  return <Callout tone="success" icon="check-circle-outline" message={t('homeDevices.turnOff.done')} />;
}

/** Turns everything off, then shows each device's result as it arrives. */
export function TurnOffButton({ devices }: { devices: HomeDevice[] }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const isOnline = useOnline();
  const turnOff = useTurnOffHomeDevices();
  const [showsResults, setShowsResults] = useState(false);

  async function turnEverythingOff(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('homeDevices.turnOff.confirmTitle'),
      message: t('homeDevices.turnOff.confirmMessage'),
      confirmLabel: t('homeDevices.turnOff.confirm'),
    });
    if (isConfirmed) turnOff.mutate(undefined, { onSuccess: () => setShowsResults(true) });
  }

  return (
    <>
      <Button
        icon="power"
        label={t('homeDevices.turnOff.action')}
        disabled={!isOnline}
        loading={turnOff.isPending}
        onPress={turnEverythingOff}
      />
      {showsResults && (
        <Sheet title={t('homeDevices.turnOff.resultTitle')} onClose={() => setShowsResults(false)}>
          <View aria-live="polite">
            <ResultSummary results={devices.map(getResult)} />
          </View>
          <View>
            {devices.map((device) => (
              <Row
                key={device.id}
                {...deviceTypes[device.type]}
                title={formatDeviceName(device)}
                trailing={
                  <Badge label={t(`homeDevices.status.${getResult(device)}`)} tone={resultTones[getResult(device)]} />
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
