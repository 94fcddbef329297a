import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AutoEntrySettings } from '@/components/doors/AutoEntrySettings';
import { DoorPad } from '@/components/doors/DoorPad';
import { Card, IconButton, QueryState, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { invalidateTopics } from '@/lib/api/query-client';
import { useDoors } from '@/lib/hooks/use-doors';
import { useProfile } from '@/lib/hooks/use-profile';

export default function EntryRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useDoors();
  const isManager = useProfile().access === 'manager';
  const setupPrompt = {
    message: t('doors.devices.emptyMessage'),
    action: { label: t('doors.devices.add'), onPress: () => router.push('/manager/doors/new') },
  };
  const skeleton = (
    <>
      <Card className="items-center">
        <View className="my-6 overflow-hidden rounded-full">
          <Skeleton className="h-48 w-48" />
        </View>
        <Skeleton className="h-5 w-2/5" />
        <Skeleton className="mb-2 h-3.5 w-3/5" />
      </Card>
      <SkeletonRows count={3} />
    </>
  );
  return (
    <Screen
      title={t('doors.title')}
      subtitle={t('doors.subtitle')}
      actions={
        <IconButton icon="history" label={t('doors.history.title')} onPress={() => router.push('/entry/history')} />
      }
      onRefresh={() => invalidateTopics(['doors', 'permissions'])}
    >
      <QueryState
        query={query}
        skeleton={skeleton}
        empty={{
          icon: 'door-closed-lock',
          title: t('doors.emptyTitle'),
          ...(isManager ? setupPrompt : { message: t('doors.emptyMessage') }),
        }}
      >
        {(doors) => (
          <>
            <DoorPad doors={doors} />
            <AutoEntrySettings doors={doors} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
