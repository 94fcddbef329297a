import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card, KeyValueRow, RowGroup, Screen, Text } from '@/components/ui';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { formatBallotCount, formatBuildings, formatByline } from './labels';
import { DraftActions, NextStep } from './ManagerActions';
import { TurnoutCard } from './TurnoutCard';
import { VoteDescription, VoterListRow } from './VoteParts';

/** A manager's view of a vote that has no result yet. */
export function ManagerVoteScreen({
  vote,
  onRefresh,
}: {
  vote: Vote;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, pendingPaperCount } = vote;
  const hasOpened = status === 'open' || status === 'counting';
  return (
    <Screen
      title={vote.title}
      subtitle={`${t(`votes.statuses.${status}`)} · ${formatByline(formatter, vote)}`}
      actions={!hasOpened && <DraftActions vote={vote} />}
      footer={<NextStep vote={vote} />}
      onRefresh={onRefresh}
    >
      {status === 'counting' && (
        <Callout
          tone="warning"
          icon="timer-sand"
          message={
            pendingPaperCount
              ? t('votes.count.waiting', { name: pendingPaperCount.countedBy })
              : t('votes.countingMessage')
          }
        />
      )}
      {hasOpened && (
        <>
          <TurnoutCard vote={vote} />
          <RowGroup>
            <VoterListRow vote={vote} />
            <KeyValueRow label={t('votes.channels.app')} value={formatBallotCount(formatter, vote.appBallotCount)} />
            <KeyValueRow
              label={t('votes.channels.paper')}
              value={formatBallotCount(formatter, vote.paperBallotCount)}
            />
          </RowGroup>
        </>
      )}
      <VoteDescription vote={vote} />
      <Card title={t('votes.options')}>
        {vote.options.map((option, index) => (
          <Text key={option}>{`${index + 1}. ${option}`}</Text>
        ))}
      </Card>
      <RowGroup>
        <KeyValueRow label={t('votes.fields.buildings')} value={formatBuildings(formatter, vote.buildings)} />
        <KeyValueRow label={t('votes.fields.threshold')} value={t(`votes.thresholds.${vote.threshold ?? 'none'}`)} />
        <KeyValueRow label={t('votes.fields.opensAt')} value={formatter.formatDateTime(vote.opensAt)} />
        <KeyValueRow
          label={t('votes.fields.closesAt')}
          value={formatter.formatDateTime(vote.closedAt ?? vote.closesAt)}
        />
      </RowGroup>
    </Screen>
  );
}
