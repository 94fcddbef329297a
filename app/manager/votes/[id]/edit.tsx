import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VoteForm } from '@/components/votes/VoteForm';
import { QueryGate } from '@/components/ui';
import { useVote } from '@/lib/hooks/use-votes';

export default function EditVoteRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useVote(id)}>{(vote) => <VoteForm vote={vote} />}</QueryGate>;
}
