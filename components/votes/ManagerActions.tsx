import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, useDialogs } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { Vote } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCloseVote, useDeleteVote, usePublishVote, useUnpublishVote } from '@/lib/hooks/use-votes';
import { navigateBack } from '@/lib/utils/navigation';

type Props = { vote: Vote };

export function DraftActions({ vote }: Props): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteVote();

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/manager/votes/${vote.id}/edit`)}
      />
      <RemovalButton
        title={t('votes.deleteTitle')}
        message={t('votes.deleteMessage')}
        onConfirm={() => deletion.mutate(vote.id, { onSuccess: navigateBack })}
      />
    </>
  );
}

function PublishButton({ vote }: Props): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatDateTime(vote.opensAt);
  const { confirmAction } = useDialogs();
  const publication = usePublishVote();

  async function confirmPublication(): Promise<void> {
    const title =
      Date.parse(vote.opensAt) > Date.now() ? t('votes.publishLaterTitle', { time }) : t('votes.publishNowTitle');
    if (await confirmAction({ title, message: t('votes.publishMessage'), confirmLabel: t('votes.publish') }))
      publication.mutate(vote.id);
  }

  return <Button label={t('votes.publish')} loading={publication.isPending} onPress={confirmPublication} />;
}

function UnpublishButton({ vote }: Props): ReactElement {
  const { t } = useTranslation();
  const withdrawal = useUnpublishVote();
  return (
    <Button
      variant="neutral"
      label={t('votes.unpublish')}
      loading={withdrawal.isPending}
      onPress={() => withdrawal.mutate(vote.id)}
    />
  );
}

function CloseButton({ vote }: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const closure = useCloseVote();

  async function confirmClosure(): Promise<void> {
    const options = {
      title: t('votes.closeTitle'),
      message: t('votes.closeMessage'),
      confirmLabel: t('votes.close'),
      destructive: true,
    };
    if (await confirmAction(options)) closure.mutate(vote.id);
  }

  return <Button variant="danger" label={t('votes.close')} loading={closure.isPending} onPress={confirmClosure} />;
}

function CountButtons({ vote: { id, pendingPaperCount, paperBallotCount } }: Props): ReactElement {
  const { t } = useTranslation();
  const path = `/manager/votes/${id}/count`;
  if (!pendingPaperCount)
    return (
      <Button label={t('votes.count.enter')} disabled={paperBallotCount === 0} onPress={() => router.push(path)} />
    );
  return (
    <>
      {!pendingPaperCount.countedByCaller && (
        <Button label={t('votes.count.confirm')} onPress={() => router.push(`${path}?mode=confirm`)} />
      )}
      <Button variant="neutral" label={t('votes.count.recount')} onPress={() => router.push(path)} />
    </>
  );
}

/** The step that takes a vote out of its current status. */
export function NextStep({ vote }: Props): ReactElement {
  if (vote.status === 'draft') return <PublishButton vote={vote} />;
  if (vote.status === 'scheduled') return <UnpublishButton vote={vote} />;
  if (vote.status === 'open') return <CloseButton vote={vote} />;
  return <CountButtons vote={vote} />;
}
