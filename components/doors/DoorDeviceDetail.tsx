import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Callout,
  Card,
  IconButton,
  KeyValueRow,
  Row,
  RowGroup,
  Screen,
  Text,
  useDialogs,
} from '@/components/ui';
import type { DoorDevice } from '@/lib/api/generated/madang.schemas';
import { useTestDoorDevice } from '@/lib/hooks/use-door-devices';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { copyText } from '@/lib/utils/clipboard';
import { playHaptic } from '@/lib/utils/haptics';

import { doorKinds, formatPosition, getDeviceBadge } from './door-labels';

function Identifier({ label, value }: { label: string; value?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text variant="secondary" color="text">
          {value ?? t('doors.devices.notSet')}
        </Text>
      </View>
      {value !== undefined && (
        <IconButton
          plain
          icon="content-copy"
          label={`${t('calls.intercoms.copy')}, ${label}`}
          onPress={() => void copyText(value, t('calls.intercoms.copied'))}
        />
      )}
    </View>
  );
}

function DeviceTest({ device }: { device: DoorDevice }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const test = useTestDoorDevice();
  const action = device.kind === 'elevator' ? 'call' : 'open';
  const label = t(`doors.test.${action}`);

  async function runTest(): Promise<void> {
    const options = {
      title: device.name,
      message: t(`doors.test.${action}Warning`),
      confirmLabel: t('common.continue'),
    };
    if (!(await confirmAction(options))) return;
    test.mutate(device.id, { onSuccess: ({ result }) => playHaptic(result === 'opened' ? 'success' : 'error') });
  }

  return (
    <>
      <View aria-live="polite">
        {test.data?.result === 'opened' && (
          <Callout tone="success" icon="check-circle-outline" message={t('doors.test.confirmed')} />
        )}
        {test.data?.result === 'failed' && (
          <Callout tone="danger" icon="alert-circle-outline" message={t('doors.test.failed')} />
        )}
      </View>
      <Button label={label} loading={test.isPending} onPress={runTest} />
    </>
  );
}

type Props = { device: DoorDevice; onRefresh: () => Promise<unknown> };

export function DoorDeviceDetail({ device, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id, kind, building, position, lineNumbers } = device;
  const editDevice = (): void => router.push(`/manager/doors/${id}/edit`);
  return (
    <Screen
      title={device.name}
      actions={<IconButton icon="pencil-outline" label={t('common.edit')} onPress={editDevice} />}
      footer={<DeviceTest device={device} />}
      onRefresh={onRefresh}
    >
      <RowGroup>
        <Row
          {...doorKinds[kind]}
          title={t(`doors.kinds.${kind}`)}
          subtitle={building ? formatter.formatBuilding(building) : t('doors.devices.common')}
          trailing={<Badge {...getDeviceBadge(t, device)} />}
        />
        {!device.enabled && (
          <KeyValueRow
            label={t('doors.devices.connection')}
            value={t(device.online ? 'doors.devices.online' : 'doors.devices.offline')}
          />
        )}
        {kind === 'entrance' && <KeyValueRow label={t('doors.form.threshold')} value={`${device.rssiThreshold} dBm`} />}
        {position && <KeyValueRow label={t('doors.devices.position')} value={formatPosition(position)} />}
        {kind === 'elevator' && (
          <KeyValueRow label={t('doors.form.lines')} value={lineNumbers.join(', ') || t('common.all')} />
        )}
      </RowGroup>
      <Card title={t('doors.devices.installer')}>
        <Identifier label={t('doors.devices.topic')} value={device.topic} />
        {kind === 'entrance' && <Identifier label={t('doors.devices.beacon')} value={device.beaconId} />}
      </Card>
      <RowGroup>
        {kind === 'intercom' && (
          <Row
            icon="key-outline"
            title={t('calls.intercoms.title')}
            subtitle={t('calls.intercoms.consoleDescription')}
            onPress={() => router.push('/manager/intercoms')}
          />
        )}
        <Row
          icon="history"
          tone="info"
          title={t('doors.log.title')}
          onPress={() => router.push(`/manager/access-log?doorId=${id}`)}
        />
      </RowGroup>
    </Screen>
  );
}
