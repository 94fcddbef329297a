import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SlotQueueCard } from '@/components/moves/SlotQueueCard';
import { IconButton, ListScreen, SegmentedControl, SkeletonCards } from '@/components/ui';
import { ListSlotQueueStatus } from '@/lib/api/generated/madang.schemas';
import { useSlotQueue } from '@/lib/hooks/use-slots';

export default function SlotQueueRoute(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ListSlotQueueStatus>('pending');
  const options = Object.values(ListSlotQueueStatus).map((value) => ({ value, label: t(`moves.statuses.${value}`) }));
  return (
    <ListScreen
      layout="cards"
      title={t('moves.queueTitle')}
      subtitle={t('moves.queueSubtitle')}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('moves.settings')}
          onPress={() => router.push('/manager/moves/settings')}
        />
      }
      header={<SegmentedControl value={status} onChange={setStatus} options={options} />}
      query={useSlotQueue(status)}
      renderItem={(item) => <SlotQueueCard item={item} />}
      skeleton={<SkeletonCards />}
      empty={{ icon: 'truck-outline', title: t(`moves.queueEmpty.${status}`) }}
    />
  );
}
