import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VoterList } from '@/components/votes/VoterList';
import { QueryGate } from '@/components/ui';
import { useVote } from '@/lib/hooks/use-votes';

export default function VotersRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useVote(id)}>{(vote) => <VoterList vote={vote} />}</QueryGate>;
}
