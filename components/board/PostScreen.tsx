import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Byline } from '@/components/community/Byline';
import { ReplyBar } from '@/components/community/ReplyBar';
import { useContentMenu } from '@/components/community/use-content-menu';
import { Callout, IconButton, ListScreen, SkeletonRows, Text, useDialogs } from '@/components/ui';
import type { Comment, Post } from '@/lib/api/generated/madang.schemas';
import { useCreateComment, useDeleteComment, useUpdateComment } from '@/lib/hooks/use-board';
import { useFormatter } from '@/lib/hooks/use-formatter';
import type { PagedQuery } from '@/lib/hooks/use-paged-query';
import { navigateBack } from '@/lib/utils/navigation';
import { MAX_REPLY_LENGTH } from '@/lib/validations/community';

import { PostDetailCard } from './PostCard';
import { usePostActions } from './use-post-actions';

function CommentRow({ comment, onOpenMenu }: { comment: Comment; onOpenMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="gap-1 py-3">
      <Byline
        member={comment.author}
        official={comment.official}
        avatarSize={32}
        details={[formatter.formatAge(comment.createdAt), comment.edited && t('community.edited')]}
        trailing={<IconButton plain icon="dots-horizontal" label={t('board.commentMenu')} onPress={onOpenMenu} />}
      />
      <Text selectable className="pl-11">
        {comment.text}
      </Text>
    </View>
  );
}

function useCommentMenu(): (comment: Comment) => void {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const openContentMenu = useContentMenu();
  const update = useUpdateComment();
  const deletion = useDeleteComment();

  function promptEdit({ id, text: initialText }: Comment): void {
    void promptText({
      title: t('board.editComment'),
      inputLabel: t('board.commentPlaceholder'),
      confirmLabel: t('common.save'),
      maxLength: MAX_REPLY_LENGTH,
      initialText,
      onSubmit: (text) => update.mutateAsync({ id, text }),
    });
  }

  return (comment) =>
    openContentMenu({
      kind: 'comment',
      id: comment.id,
      author: comment.author,
      onEdit: () => promptEdit(comment),
      onDelete: () => deletion.mutate(comment.id),
    });
}

type Props = { post: Post; comments: PagedQuery<Comment>; onRefresh: () => Promise<unknown> };

export function PostScreen({ post, comments, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const creation = useCreateComment(post.id);
  const actions = usePostActions(navigateBack);
  const openCommentMenu = useCommentMenu();
  const isVisible = post.status === 'visible';
  return (
    <ListScreen
      actions={<IconButton icon="dots-horizontal" label={t('board.postMenu')} onPress={() => actions.openMenu(post)} />}
      header={
        <>
          {post.status === 'hidden' && (
            <Callout tone="warning" icon="eye-off-outline" message={t('board.hiddenNotice')} />
          )}
          {post.status === 'removed' && (
            <Callout
              tone="danger"
              icon="alert-circle-outline"
              message={t('moderation.removedNotice', { reason: post.removalReason })}
            />
          )}
          <PostDetailCard post={post} actions={actions} />
          <Text role="heading" variant="section" className="pt-2">
            {t('board.comments', { total: post.commentCount })}
          </Text>
        </>
      }
      query={{ ...comments, refetch: () => Promise.all([onRefresh(), comments.refetch()]) }}
      renderItem={(comment) => <CommentRow comment={comment} onOpenMenu={() => openCommentMenu(comment)} />}
      skeleton={<SkeletonRows count={2} />}
      empty={{
        icon: 'comment-outline',
        tone: 'neutral',
        title: t('board.noComments'),
        message: isVisible ? t('board.noCommentsHint') : undefined,
      }}
      footer={
        isVisible && (
          <ReplyBar
            draftKey={`comment:${post.id}`}
            placeholder={t('board.commentPlaceholder')}
            mutation={creation}
            onSent={Keyboard.dismiss}
          />
        )
      }
    />
  );
}
