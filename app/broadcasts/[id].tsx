import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioPlayer } from '@/components/broadcasts/AudioPlayer';
import { DeliveryCard } from '@/components/broadcasts/DeliveryCard';
import { Card, IconButton, QueryState, Screen, SkeletonText, Text } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { Broadcast } from '@/lib/api/generated/madang.schemas';
import { useAudienceLabel } from '@/lib/hooks/use-audience-label';
import { useBroadcast, useDeleteBroadcast } from '@/lib/hooks/use-broadcasts';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';

function ManagerActions({ broadcast }: { broadcast: Broadcast }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteBroadcast();

  return (
    <>
      <IconButton
        icon="content-copy"
        label={t('broadcasts.reuse')}
        onPress={() => router.push({ pathname: '/manager/broadcasts/new', params: { text: broadcast.text } })}
      />
      <RemovalButton
        title={t('broadcasts.deleteTitle')}
        message={t(broadcast.audioUrl ? 'broadcasts.deleteSentMessage' : 'broadcasts.deleteUnsentMessage')}
        disabled={broadcast.status === 'synthesising'}
        onConfirm={() => deletion.mutate(broadcast.id, { onSuccess: navigateBack })}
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
      <QueryState query={query} skeleton={<SkeletonText />}>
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
