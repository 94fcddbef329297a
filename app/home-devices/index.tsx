import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomGrid } from '@/components/home-devices/RoomGrid';
import { TurnOffButton } from '@/components/home-devices/TurnOffButton';
import { QueryState, Screen, Skeleton } from '@/components/ui';
import { useHomeDevices } from '@/lib/hooks/use-home-devices';

function TileSkeletons(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3 pt-3">
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          <Skeleton className="h-32 flex-1" />
          <Skeleton className="h-32 flex-1" />
        </View>
      ))}
    </View>
  );
}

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
        skeleton={<TileSkeletons />}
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
