import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, RowGroup, Screen } from '@/components/ui';
import type { Vote, VoteResult } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

import { formatByline } from './labels';
import { ResultChart } from './ResultChart';
import { TurnoutCard } from './TurnoutCard';
import { useShareRecord } from './use-share-record';
import { ParticipationRow, VoteDescription, VoterListRow } from './VoteParts';

type Props = { vote: Vote; result: VoteResult; onRefresh: () => Promise<unknown> };

export function ResultScreen({ vote, result, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const share = useShareRecord();
  return (
    <Screen
      title={vote.title}
      subtitle={formatByline(useFormatter(), vote)}
      actions={
        <IconButton
          icon="share-variant-outline"
          label={t('votes.record.share')}
          disabled={share.isPending}
          onPress={() => share.mutate(vote)}
        />
      }
      onRefresh={onRefresh}
    >
      <TurnoutCard vote={vote} />
      <ResultChart vote={vote} result={result} />
      <RowGroup>
        {vote.ballot && <ParticipationRow vote={vote} ballot={vote.ballot} />}
        {isManager && <VoterListRow vote={vote} />}
        <Row
          icon="file-document-outline"
          tone="info"
          title={t('votes.record.open')}
          subtitle="PDF"
          onPress={() => router.push(`/votes/${vote.id}/record`)}
        />
      </RowGroup>
      <VoteDescription vote={vote} />
    </Screen>
  );
}
