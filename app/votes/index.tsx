import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListScreen, SegmentedControl } from '@/components/ui';
import { VoteCard } from '@/components/votes/VoteCard';
import type { ListVotesPhase } from '@/lib/api/generated/madang.schemas';
import { useProfile } from '@/lib/hooks/use-profile';
import { useVotes } from '@/lib/hooks/use-votes';

export default function VotesRoute(): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const phases: ListVotesPhase[] = isManager ? ['preparing', 'open', 'closed'] : ['open', 'closed'];
  const parameters = useLocalSearchParams<{ phase?: string }>();
  const [phase, setPhase] = useState(phases.find((value) => value === parameters.phase) ?? 'open');
  const create = { label: t('votes.create'), onPress: () => router.push('/manager/votes/new') };
  return (
    <ListScreen
      layout="cards"
      title={t('votes.title')}
      subtitle={t(isManager ? 'votes.consoleDescription' : 'votes.subtitle')}
      actions={isManager && <IconButton icon="plus" {...create} />}
      header={
        <SegmentedControl
          value={phase}
          onChange={setPhase}
          options={phases.map((value) => ({ value, label: t(`votes.phases.${value}`) }))}
        />
      }
      query={useVotes(phase)}
      renderItem={(vote) => <VoteCard vote={vote} />}
      empty={{
        icon: 'vote-outline',
        title: t(`votes.empty.${phase}`),
        ...(isManager ? { action: create } : { message: t('votes.emptyMessage') }),
      }}
    />
  );
}
