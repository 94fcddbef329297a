import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { doorKinds, getDeviceBadge } from '@/components/doors/door-labels';
import { Badge, FilterChips, IconButton, ListScreen, Row } from '@/components/ui';
import type { DoorDevice } from '@/lib/api/generated/madang.schemas';
import { useDoorDevices } from '@/lib/hooks/use-door-devices';

const filters = ['all', 'offline', 'entrance', 'elevator', 'intercom'] as const;
type Filter = (typeof filters)[number];

function matchesFilter(device: DoorDevice, filter: Filter): boolean {
  if (filter === 'offline') return device.enabled && !device.online;
  return filter === 'all' || device.kind === filter;
}

function DeviceRow({ device }: { device: DoorDevice }): ReactElement {
  const { t } = useTranslation();
  const lacksBeacon = device.kind === 'entrance' && device.beaconId === undefined;
  const details = [
    t(`doors.kinds.${device.kind}`),
    device.building === undefined && t('doors.devices.common'),
    lacksBeacon && t('doors.devices.noBeacon'),
  ];
  return (
    <Row
      {...doorKinds[device.kind]}
      title={device.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge {...getDeviceBadge(t, device)} />}
      onPress={() => router.push(`/manager/doors/${device.id}`)}
    />
  );
}

export default function DoorDevicesRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useDoorDevices();
  const [filter, setFilter] = useState<Filter>('all');
  const labels = { all: t('common.all'), offline: t('doors.devices.offline') };
  const options = filters.map((value) => ({
    value,
    label: value === 'all' || value === 'offline' ? labels[value] : t(`doors.kinds.${value}`),
    count: query.data?.filter((device) => matchesFilter(device, value)).length,
  }));
  const create = { label: t('doors.devices.add'), onPress: () => router.push(`/manager/doors/new?kind=${filter}`) };
  return (
    <ListScreen
      title={t('doors.devices.title')}
      subtitle={t('doors.devices.subtitle')}
      actions={<IconButton icon="plus" {...create} />}
      header={<FilterChips options={options} value={filter} onChange={setFilter} />}
      query={{ ...query, data: query.data?.filter((device) => matchesFilter(device, filter)) }}
      renderItem={(device) => <DeviceRow device={device} />}
      empty={
        filter === 'offline'
          ? { icon: 'check-circle-outline', tone: 'success', title: t('doors.devices.noneOffline') }
          : {
              icon: 'door',
              title: t('doors.devices.emptyTitle'),
              message: t('doors.devices.emptyMessage'),
              action: create,
            }
      }
    />
  );
}
