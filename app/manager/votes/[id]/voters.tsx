import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, FilterChips, ListScreen, SearchBar, SkeletonRows } from '@/components/ui';
import { countBallots } from '@/components/votes/labels';
import { VoterRow } from '@/components/votes/VoterRow';
import type { ListVoteVotersParticipation } from '@/lib/api/generated/madang.schemas';
import { useVote, useVoters } from '@/lib/hooks/use-votes';

export default function VotersRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ListVoteVotersParticipation | 'all'>('all');
  const { data: vote, refetch: refetchVote } = useVote(id);
  const voters = useVoters(id, { search: search || undefined, participation: filter === 'all' ? undefined : filter });
  const isOpen = vote?.status === 'open';
  const filters = [
    { value: 'all' as const, label: t('common.all') },
    { value: 'none' as const, label: t('votes.channels.none'), count: vote && vote.eligibleCount - countBallots(vote) },
    { value: 'paper' as const, label: t('votes.channels.paper'), count: vote?.paperBallotCount },
    { value: 'app' as const, label: t('votes.channels.app'), count: vote?.appBallotCount },
  ];

  return (
    <ListScreen
      title={t('votes.voters.title')}
      subtitle={vote?.title}
      header={
        <>
          <SearchBar placeholder={t('votes.voters.search')} onSearch={setSearch} />
          <FilterChips value={filter} onChange={setFilter} options={filters} />
          {isOpen && <Callout message={t('votes.voters.hint')} />}
        </>
      }
      query={{ ...voters, refetch: () => Promise.all([voters.refetch(), refetchVote()]) }}
      skeleton={<SkeletonRows hasIcon={false} />}
      renderItem={(voter) => <VoterRow voter={voter} isOpen={isOpen} />}
      search={search}
      empty={{ icon: 'clipboard-list-outline', tone: 'neutral', title: t('votes.voters.empty') }}
    />
  );
}
