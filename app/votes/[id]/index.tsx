import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryGate, SkeletonCards } from '@/components/ui';
import { BallotScreen } from '@/components/votes/BallotScreen';
import { ManagerVoteScreen } from '@/components/votes/ManagerVoteScreen';
import { ResultScreen } from '@/components/votes/ResultScreen';
import { useProfile } from '@/lib/hooks/use-profile';
import { useVote } from '@/lib/hooks/use-votes';

export default function VoteRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const PendingScreen = useProfile().access === 'manager' ? ManagerVoteScreen : BallotScreen;
  const query = useVote(id);
  return (
    <QueryGate query={query} title={t('votes.title')} skeleton={<SkeletonCards count={2} />}>
      {(vote) =>
        vote.result ? (
          <ResultScreen vote={vote} result={vote.result} onRefresh={query.refetch} />
        ) : (
          <PendingScreen vote={vote} onRefresh={query.refetch} />
        )
      }
    </QueryGate>
  );
}
