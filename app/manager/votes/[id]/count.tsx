import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaperCountForm } from '@/components/votes/PaperCountForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useVote } from '@/lib/hooks/use-votes';

export default function PaperCountRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useVote(id)} title={t('votes.count.enter')} skeleton={<SkeletonForm />}>
      {(vote) => <PaperCountForm vote={vote} />}
    </QueryGate>
  );
}
