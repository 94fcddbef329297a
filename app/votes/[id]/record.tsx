import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordScreen } from '@/components/votes/RecordScreen';
import { QueryGate } from '@/components/ui';
import { useVote } from '@/lib/hooks/use-votes';

export default function VoteRecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useVote(id)}>{(vote) => <RecordScreen vote={vote} />}</QueryGate>;
}
