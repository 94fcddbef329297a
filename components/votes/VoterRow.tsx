import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row, useDialogs } from '@/components/ui';
import type { VoteVoter } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTogglePaperBallot } from '@/lib/hooks/use-votes';

const channelTones = { none: 'neutral', app: 'success', paper: 'info' } as const;

export function VoterRow({ voter, isOpen }: { voter: VoteVoter; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const toggle = useTogglePaperBallot();
  const channel = voter.channel ?? 'none';
  const unit = [formatter.formatUnit(voter.unit), voter.name].filter(Boolean).join(' ');

  async function confirmToggle(): Promise<void> {
    const action = channel === 'paper' ? 'undo' : 'record';
    const isConfirmed = await confirmAction({
      title: t(`votes.voters.${action}Title`, { unit }),
      message: t(`votes.voters.${action}Message`),
      confirmLabel: t(`votes.voters.${action}`),
      destructive: action === 'undo',
    });
    if (isConfirmed) toggle.mutate(voter);
  }

  return (
    <Row
      title={unit}
      subtitle={voter.recordedAt && formatter.formatDateTime(voter.recordedAt)}
      trailing={<Badge tone={channelTones[channel]} label={t(`votes.channels.${channel}`)} />}
      onPress={isOpen && channel !== 'app' ? confirmToggle : undefined}
    />
  );
}
