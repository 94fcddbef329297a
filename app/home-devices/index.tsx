import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomGrid } from '@/components/home-devices/RoomGrid';
import { TurnOffButton } from '@/components/home-devices/TurnOffButton';
import { QueryState, Screen, SkeletonCards } from '@/components/ui';
import { useHomeDevices } from '@/lib/hooks/use-home-devices';

export default function HomeDevicesRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useHomeDevices();
  const devices = query.data ?? [];
  const count = devices.filter((device) => device.online && device.on).length;
  const summary = count > 0 ? t('homeDevices.onCount', { count }) : t('homeDevices.noneOn');
  return (
    <Screen
      title={t('homeDevices.title')}
      subtitle={devices.length > 0 ? summary : undefined}
      footer={devices.length > 0 && <TurnOffButton devices={devices} />}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonCards count={4} />}
        empty={{
          icon: 'home-lightbulb-outline',
          tone: 'warning',
          title: t('homeDevices.emptyTitle'),
          message: t('homeDevices.emptyMessage'),
        }}
      >
        {() => <RoomGrid devices={devices} />}
      </QueryState>
    </Screen>
  );
}
