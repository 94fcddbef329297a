import { router } from 'expo-router';

import { useContentMenu } from '@/components/community/use-content-menu';
import type { Post } from '@/lib/api/generated/madang.schemas';
import { useDeletePost, useToggleLike } from '@/lib/hooks/use-board';
import { playHaptic } from '@/lib/utils/haptics';

export type PostActions = { toggleLike: (post: Post) => void; openMenu: (post: Post) => void };

/** `onUnavailable` runs once the post is deleted or removed, or its author is blocked. */
export function usePostActions(onUnavailable?: () => void): PostActions {
  const openContentMenu = useContentMenu();
  const like = useToggleLike();
  const deletion = useDeletePost();
  return {
    toggleLike: (post) => {
      playHaptic('selection');
      like.mutate(post);
    },
    openMenu: ({ id, author, status }) =>
      openContentMenu({
        kind: 'post',
        id,
        author,
        onEdit: status === 'visible' ? () => router.push(`/posts/${id}/edit`) : undefined,
        onDelete: () => deletion.mutate(id, { onSuccess: onUnavailable }),
        onUnavailable,
      }),
  };
}
