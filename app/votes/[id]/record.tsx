import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, SkeletonRows } from '@/components/ui';
import { RecordTables } from '@/components/votes/RecordTables';
import { useShareRecord } from '@/components/votes/use-share-record';
import { useVoteRecord } from '@/lib/hooks/use-votes';

export default function VoteRecordRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVoteRecord(id);
  const share = useShareRecord();
  const vote = query.data?.vote;

  return (
    <Screen
      title={t('votes.record.title')}
      subtitle={vote?.title}
      footer={
        vote && (
          <Button
            icon="printer-outline"
            label={t('votes.record.share')}
            loading={share.isPending}
            onPress={() => share.mutate(vote)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonRows hasIcon={false} />}>
        {(data) => <RecordTables {...data} />}
      </QueryState>
    </Screen>
  );
}
