import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BroadcastCard } from '@/components/broadcasts/BroadcastCard';
import { Button, ListScreen } from '@/components/ui';
import { useBroadcasts } from '@/lib/hooks/use-broadcasts';
import { useProfile } from '@/lib/hooks/use-profile';

export default function BroadcastsRoute(): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  return (
    <ListScreen
      title={t('broadcasts.title')}
      subtitle={t(isManager ? 'broadcasts.managerSubtitle' : 'broadcasts.subtitle')}
      layout="cards"
      query={useBroadcasts()}
      renderItem={(broadcast) => <BroadcastCard broadcast={broadcast} showsStatus={isManager} />}
      empty={{ icon: 'volume-high', title: t('broadcasts.emptyTitle'), message: t('broadcasts.emptyMessage') }}
      footer={
        isManager && (
          <Button icon="plus" label={t('broadcasts.create')} onPress={() => router.push('/manager/broadcasts/new')} />
        )
      }
    />
  );
}
