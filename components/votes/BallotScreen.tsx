import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Callout,
  OptionCard,
  RowGroup,
  Screen,
  Section,
  StateCard,
  Text,
  useDialogs,
} from '@/components/ui';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCastBallot } from '@/lib/hooks/use-votes';

import { formatBuildings, formatByline } from './labels';
import { TurnoutCard } from './TurnoutCard';
import { ParticipationRow, VoteDescription } from './VoteParts';

function BallotFooter({ vote, optionIndex }: { vote: Vote; optionIndex?: number }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const cast = useCastBallot(vote.id);

  async function confirmBallot(): Promise<void> {
    if (optionIndex === undefined) return;
    const isConfirmed = await confirmAction({
      title: t('votes.confirmTitle', { option: vote.options[optionIndex] }),
      message: t(vote.scope === 'member' ? 'votes.confirmPersonal' : 'votes.confirmShared'),
      confirmLabel: t('votes.confirm'),
    });
    if (isConfirmed) cast.mutate(optionIndex);
  }

  return (
    <>
      <Text variant="caption" className="text-center">
        {t(optionIndex === undefined ? 'votes.choose' : 'votes.changeHint')}
      </Text>
      <Button
        label={t(vote.ballot ? 'votes.change' : 'votes.submit')}
        disabled={optionIndex === vote.ballot?.optionIndex}
        loading={cast.isPending}
        onPress={confirmBallot}
      />
    </>
  );
}

/** A resident's view of a vote that has no result yet. */
export function BallotScreen({ vote, onRefresh }: { vote: Vote; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { ballot, ineligibility } = vote;
  const [chosenIndex, setChosenIndex] = useState<number>();
  const isOpen = vote.status === 'open';
  const canVote = isOpen && !ineligibility && ballot?.channel !== 'paper';
  const optionIndex = canVote ? (chosenIndex ?? ballot?.optionIndex) : undefined;
  return (
    <Screen
      title={vote.title}
      subtitle={formatByline(formatter, vote)}
      footer={canVote && <BallotFooter vote={vote} optionIndex={optionIndex} />}
      onRefresh={onRefresh}
    >
      {!isOpen && (
        <StateCard
          icon="timer-sand"
          tone="warning"
          title={t('votes.countingTitle')}
          message={t('votes.countingMessage')}
        />
      )}
      {isOpen && ineligibility && (
        <Callout
          message={t(`votes.ineligibility.${ineligibility}`, { buildings: formatBuildings(formatter, vote.buildings) })}
        />
      )}
      {ballot && (
        <RowGroup>
          <ParticipationRow vote={vote} ballot={ballot} />
        </RowGroup>
      )}
      <VoteDescription vote={vote} />
      {isOpen && (
        <Section title={t('votes.options')}>
          <View role="radiogroup" aria-label={t('votes.options')} className="gap-2">
            {vote.options.map((option, index) => (
              <OptionCard
                key={option}
                title={option}
                badge={index === ballot?.optionIndex && <Badge label={t('votes.currentChoice')} />}
                isSelected={index === optionIndex}
                disabled={!canVote}
                onPress={() => setChosenIndex(index)}
              />
            ))}
          </View>
          {canVote && <Text variant="caption">{t('votes.confidential')}</Text>}
        </Section>
      )}
      <TurnoutCard vote={vote} />
    </Screen>
  );
}
