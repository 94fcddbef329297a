import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, type IconName, Row } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { RadioState } from '@/lib/adapters/types/entry';
import { usePermission } from '@/lib/hooks/use-permission';

type Props = { name: 'bluetooth' | 'location'; state?: RadioState; icons: { on: IconName; off: IconName } };

/** One thing that auto entry depends on: its permission first, then whether it is switched on. */
function SensorRow({ name, state, icons }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const { status, request } = usePermission(name);
  const title = t(`common.permissions.${name}.name`);
  if (status === 'denied' || status === 'undetermined') {
    const action =
      status === 'denied'
        ? { label: t('common.openSettings'), onPress: () => void openSettings() }
        : { label: t('doors.sensors.allow'), onPress: () => void request() };
    return (
      <Row
        icon={icons.off}
        tone="warning"
        title={title}
        subtitle={t(`doors.sensors.${name}.purpose`)}
        trailing={<Button variant="link" {...action} />}
      />
    );
  }
  const isOn = state === undefined || state === 'on';
  return (
    <Row
      icon={isOn ? icons.on : icons.off}
      tone={isOn ? 'info' : 'warning'}
      title={title}
      subtitle={state === 'off' ? t(`doors.sensors.${name}.turnOn`) : undefined}
      trailing={status && state && <Badge label={t(`doors.sensors.${state}`)} tone={isOn ? 'success' : 'warning'} />}
    />
  );
}

export function BluetoothRow(): ReactElement {
  const { beacons } = useAdapters();
  const isGranted = usePermission('bluetooth').status === 'granted';
  const [state, setState] = useState<RadioState>();
  useEffect(() => (isGranted ? beacons.watchRadio(setState) : undefined), [isGranted, beacons]);
  return <SensorRow name="bluetooth" state={state} icons={{ on: 'bluetooth', off: 'bluetooth-off' }} />;
}

export function LocationRow(): ReactElement {
  const { location } = useAdapters();
  const { data: state } = useQuery({
    queryKey: ['permissions', 'locationServices'],
    queryFn: async (): Promise<RadioState> => ((await location.isEnabled()) ? 'on' : 'off'),
    staleTime: 0,
    networkMode: 'always',
  });
  return (
    <SensorRow name="location" state={state} icons={{ on: 'map-marker-outline', off: 'map-marker-off-outline' }} />
  );
}
