import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioPlayer } from '@/components/broadcasts/AudioPlayer';
import { DeliveryCard } from '@/components/broadcasts/DeliveryCard';
import { Card, IconButton, QueryState, Screen, Text, useDialogs } from '@/components/ui';
import type { Broadcast } from '@/lib/api/generated/madang.schemas';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useBroadcast, useDeleteBroadcast } from '@/lib/hooks/use-broadcasts';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';

function ManagerActions({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const deletion = useDeleteBroadcast();

  async function confirmDeletion(): Promise<void> {
    const message = t(broadcast.audioUrl ? 'broadcasts.deleteSentMessage' : 'broadcasts.deleteUnsentMessage');
    if (
      await confirmAction({
        title: t('broadcasts.deleteTitle'),
        message,
        confirmLabel: t('common.delete'),
        destructive: true,
      })
    ) {
      deletion.mutate(broadcast.id, { onSuccess: navigateBack });
    }
  }

  return (
    <>
      <IconButton
        icon="content-copy"
        label={t('broadcasts.reuse')}
        onPress={() => router.push({ pathname: '/manager/broadcasts/new', params: { text: broadcast.text } })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        disabled={broadcast.status === 'synthesising'}
        onPress={confirmDeletion}
      />
    </>
  );
}

export default function BroadcastRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatter = useFormatter();
  const getAudienceLabel = useAudienceLabel();
  const isManager = useProfile().access === 'manager';
  const query = useBroadcast(id);
  return (
    <Screen
      title={t('broadcasts.itemTitle')}
      subtitle={
        query.data && `${formatter.formatDateTime(query.data.sendAt)} · ${getAudienceLabel(query.data.buildings)}`
      }
      actions={isManager && query.data && <ManagerActions broadcast={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(broadcast) => (
          <>
            {isManager && <DeliveryCard broadcast={broadcast} />}
            {broadcast.audioUrl && (
              <Card>
                <AudioPlayer url={broadcast.audioUrl} />
              </Card>
            )}
            <Card title={t('broadcasts.text')}>
              <Text selectable>{broadcast.text}</Text>
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
