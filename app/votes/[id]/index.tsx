import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryGate } from '@/components/ui';
import { BallotScreen } from '@/components/votes/BallotScreen';
import { ManagerVoteScreen } from '@/components/votes/ManagerVoteScreen';
import { ResultScreen } from '@/components/votes/ResultScreen';
import { useProfile } from '@/lib/hooks/use-profile';
import { useVote } from '@/lib/hooks/use-votes';

export default function VoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const PendingScreen = useProfile().access === 'manager' ? ManagerVoteScreen : BallotScreen;
  const query = useVote(id);
  return (
    <QueryGate query={query}>
      {(vote) =>
        vote.result ? (
          <ResultScreen vote={vote} result={vote.result} />
        ) : (
          <PendingScreen vote={vote} onRefresh={query.refetch} />
        )
      }
    </QueryGate>
  );
}
