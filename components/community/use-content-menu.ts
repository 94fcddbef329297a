import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui';
import {
  type CommunityMember,
  type ContentRemovalTargetKind,
  ReportReason,
  type ReportTargetKind,
} from '@/lib/api/generated/madang.schemas';
import { useBlockUser, useCreateReport, useRemoveContent } from '@/lib/hooks/use-moderation';
import { useProfile } from '@/lib/hooks/use-profile';

type Action = Parameters<ReturnType<typeof useDialogs>['showActions']>[0]['actions'][number];

type MenuTarget = {
  kind: ReportTargetKind;
  id: string;
  author?: CommunityMember;
  /** The author's actions. The menu asks for confirmation before `onDelete`. */
  onEdit?: () => void;
  onDelete?: () => void;
  /** Called once a removal or a block has made the target unavailable. */
  onUnavailable?: () => void;
};

/** Returns the function that opens the actions which the user's role allows on a post, comment, listing, message or user. */
export function useContentMenu(): (target: MenuTarget) => void {
  const { t } = useTranslation();
  const { id: userId, access } = useProfile();
  const { confirmAction, promptText, showActions } = useDialogs();
  const report = useCreateReport();
  const block = useBlockUser();
  const removal = useRemoveContent();

  function chooseReportReason(targetKind: ReportTargetKind, targetId: string): void {
    const actions = Object.values(ReportReason).map((reason) => ({
      label: t(`moderation.reasons.${reason}`),
      onPress: () => report.mutate({ targetKind, targetId, reason }),
    }));
    showActions({ title: t('moderation.chooseReason'), actions });
  }

  async function confirmBlock({ id, nickname }: CommunityMember, onSuccess?: () => void): Promise<void> {
    const options = {
      title: t('moderation.blockTitle', { nickname }),
      message: t('moderation.blockMessage'),
      confirmLabel: t('moderation.block'),
    };
    if (await confirmAction({ ...options, destructive: true })) block.mutate(id, { onSuccess });
  }

  async function confirmDeletion(onDelete: () => void): Promise<void> {
    const options = {
      title: t('community.deleteTitle'),
      message: t('community.deleteMessage'),
      confirmLabel: t('common.delete'),
    };
    if (await confirmAction({ ...options, destructive: true })) onDelete();
  }

  async function promptRemoval(targetKind: ContentRemovalTargetKind, { id, onUnavailable }: MenuTarget): Promise<void> {
    const isRemoved = await promptText({
      title: t('moderation.removeTitle'),
      message: t('moderation.reasonIsSent'),
      inputLabel: t('moderation.reason'),
      confirmLabel: t('moderation.remove'),
      maxLength: 200,
      destructive: true,
      onSubmit: (reason) => removal.mutateAsync({ targetKind, targetId: id, reason }),
    });
    if (isRemoved) onUnavailable?.();
  }

  function listActions(target: MenuTarget): (Action | false | undefined)[] {
    const { kind, id, author, onEdit, onDelete, onUnavailable } = target;
    if (author?.id === userId) {
      return [
        onEdit && { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
        onDelete && {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => confirmDeletion(onDelete),
        },
      ];
    }
    if (access === 'manager' && kind !== 'message' && kind !== 'user') {
      return [
        {
          label: t('moderation.remove'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => promptRemoval(kind, target),
        },
      ];
    }
    return [
      kind !== 'user' && {
        label: t(`moderation.report.${kind}`),
        icon: 'flag-outline',
        onPress: () => chooseReportReason(kind, id),
      },
      author && {
        label: t('moderation.report.user'),
        icon: 'account-alert-outline',
        onPress: () => chooseReportReason('user', author.id),
      },
      author && {
        label: t('moderation.blockUser'),
        icon: 'account-cancel-outline',
        destructive: true,
        onPress: () => confirmBlock(author, onUnavailable),
      },
    ];
  }

  return (target) =>
    showActions({
      title: target.author?.nickname ?? t('community.formerResident'),
      actions: listActions(target).filter((action) => !!action),
    });
}
