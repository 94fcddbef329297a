import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VoteForm } from '@/components/votes/VoteForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePrefetchBuildings } from '@/lib/hooks/use-complexes';
import { useVote } from '@/lib/hooks/use-votes';

export default function EditVoteRoute(): ReactElement {
  const { t } = useTranslation();
  usePrefetchBuildings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useVote(id)} title={t('votes.edit')} skeleton={<SkeletonForm />}>
      {(vote) => <VoteForm vote={vote} />}
    </QueryGate>
  );
}
