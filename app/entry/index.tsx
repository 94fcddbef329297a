import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutoEntrySettings } from '@/components/doors/AutoEntrySettings';
import { DoorPad } from '@/components/doors/DoorPad';
import { IconButton, QueryState, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { useDoors } from '@/lib/hooks/use-doors';

export default function EntryRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useDoors();
  const skeleton = (
    <>
      <Skeleton className="h-80" />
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
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={skeleton}
        empty={{ icon: 'door-closed-lock', title: t('doors.emptyTitle'), message: t('doors.emptyMessage') }}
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
