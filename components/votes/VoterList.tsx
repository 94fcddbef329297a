import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Callout, FilterChips, ListScreen, Row, SearchBar, useDialogs } from '@/components/ui';
import type { ListVoteVotersParticipation, Vote, VoteVoter } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTogglePaperBallot, useVoters } from '@/lib/hooks/use-votes';

import { countBallots } from './labels';

const channelTones = { none: 'neutral', app: 'success', paper: 'info' } as const;

function VoterRow({ voter, isOpen }: { voter: VoteVoter; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const toggle = useTogglePaperBallot();
  const channel = voter.channel ?? 'none';
  const unit = [formatter.formatUnit(voter.unit), voter.name].filter(Boolean).join(' ');

  async function confirmToggle(): Promise<void> {
    const action = channel === 'paper' ? 'undo' : 'record';
    const isConfirmed = await confirmAction({
      title: t(`votes.voters.${action}Title`, { unit }),
      message: t(`votes.voters.${action}Message`),
      confirmLabel: t(`votes.voters.${action}`),
      destructive: action === 'undo',
    });
    if (isConfirmed) toggle.mutate(voter);
  }

  return (
    <Row
      title={unit}
      subtitle={voter.recordedAt && formatter.formatDateTime(voter.recordedAt)}
      trailing={<Badge tone={channelTones[channel]} label={t(`votes.channels.${channel}`)} />}
      onPress={isOpen && channel !== 'app' ? confirmToggle : undefined}
    />
  );
}

export function VoterList({ vote }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ListVoteVotersParticipation | 'all'>('all');
  const filters = [
    { value: 'all' as const, label: t('common.all') },
    { value: 'none' as const, label: t('votes.channels.none'), count: vote.eligibleCount - countBallots(vote) },
    { value: 'paper' as const, label: t('votes.channels.paper'), count: vote.paperBallotCount },
    { value: 'app' as const, label: t('votes.channels.app'), count: vote.appBallotCount },
  ];
  return (
    <ListScreen
      title={t('votes.voters.title')}
      subtitle={vote.title}
      header={
        <>
          <SearchBar placeholder={t('votes.voters.search')} onSearch={setSearch} />
          <FilterChips value={filter} onChange={setFilter} options={filters} />
          {vote.status === 'open' && <Callout message={t('votes.voters.hint')} />}
        </>
      }
      query={useVoters(vote.id, { search: search || undefined, participation: filter === 'all' ? undefined : filter })}
      renderItem={(voter) => <VoterRow voter={voter} isOpen={vote.status === 'open'} />}
      empty={{ icon: 'magnify', tone: 'neutral', title: t('votes.voters.empty'), message: t('common.noResultsHint') }}
    />
  );
}
