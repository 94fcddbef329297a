import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from '@/components/media';
import { Card, Row, Text } from '@/components/ui';
import type { Vote, VoteBallot } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

export function VoteDescription({ vote: { description, attachmentUrls } }: { vote: Vote }): ReactElement | null {
  if (description === '' && attachmentUrls.length === 0) return null;
  return (
    <Card>
      {description !== '' && <Text selectable>{description}</Text>}
      <AttachmentGallery urls={attachmentUrls} />
    </Card>
  );
}

export function ParticipationRow({ vote, ballot }: { vote: Vote; ballot: VoteBallot }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="check-decagram-outline"
      tone="success"
      title={t(vote.scope === 'member' ? 'votes.memberVoted' : 'votes.householdVoted')}
      subtitle={t(`votes.recordedAt.${ballot.channel}`, { time: useFormatter().formatDateTime(ballot.recordedAt) })}
    />
  );
}

export function VoterListRow({ vote }: { vote: Vote }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="clipboard-list-outline"
      title={t('votes.voters.title')}
      subtitle={vote.status === 'open' ? t('votes.voters.description') : undefined}
      onPress={() => router.push(`/manager/votes/${vote.id}/voters`)}
    />
  );
}
