import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaperCountForm } from '@/components/votes/PaperCountForm';
import { QueryGate } from '@/components/ui';
import { useVote } from '@/lib/hooks/use-votes';

export default function PaperCountRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryGate query={useVote(id)}>{(vote) => <PaperCountForm vote={vote} />}</QueryGate>;
}
