import { type InfiniteData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getPost,
  likePost,
  listComments,
  listPosts,
  unlikePost,
  updateComment,
  updatePost,
} from '@/lib/api/generated/board';
import type { Comment, NewPost, NewReply, Post, PostPage, PostTopic } from '@/lib/api/generated/madang.schemas';
import { queryClient } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const COMMENT_PAGE_SIZE = 100;

export function usePosts(topic: PostTopic | undefined, search: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: ['posts', 'feed', topic, search],
    fetchPage: (cursor) => listPosts({ topic, search: search || undefined, cursor }),
    persist: topic === undefined && search === '',
  });
}

export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({ queryKey: ['posts', 'detail', id], queryFn: () => getPost(id) });
}

export function useComments(postId: string): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: ['posts', 'comments', postId],
    fetchPage: (cursor) => listComments(postId, { cursor, limit: COMMENT_PAGE_SIZE }),
  });
}

export function useSavePost(isNew: boolean): ApiMutation<Post, NewPost> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: ({ id, ...content }: NewPost) => (isNew ? createPost({ id, ...content }) : updatePost(id, content)),
    invalidates: ['posts'],
    successMessage: t(isNew ? 'board.published' : 'common.saved'),
  });
}

export function useDeletePost(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deletePost, invalidates: ['posts'], successMessage: t('common.deleted') });
}

/** Shows the change at once and reverts it on failure. It does not refetch the feed, which would move the rows. */
export function useToggleLike(): ApiMutation<void, Post> {
  return useApiMutation({
    mutationFn: async (post: Post) => {
      replaceCachedPost({ ...post, liked: !post.liked, likeCount: post.likeCount + (post.liked ? -1 : 1) });
      try {
        await (post.liked ? unlikePost(post.id) : likePost(post.id));
      } catch (error) {
        replaceCachedPost(post);
        throw error;
      }
    },
  });
}

export function useCreateComment(postId: string): ApiMutation<void, NewReply> {
  return useApiMutation({ mutationFn: (reply: NewReply) => createComment(postId, reply), invalidates: ['posts'] });
}

export function useUpdateComment(): ApiMutation<void, { id: string; text: string }> {
  return useApiMutation({ mutationFn: ({ id, text }) => updateComment(id, { text }), invalidates: ['posts'] });
}

export function useDeleteComment(): ApiMutation<void, string> {
  return useApiMutation({ mutationFn: deleteComment, invalidates: ['posts'] });
}

function replaceCachedPost(post: Post): void {
  const replaceInPage = (page: PostPage): PostPage => ({
    ...page,
    items: page.items.map((item) => (item.id === post.id ? post : item)),
  });
  queryClient.setQueryData<Post>(['posts', 'detail', post.id], (cached) => cached && post);
  queryClient.setQueriesData<InfiniteData<PostPage>>(
    { queryKey: ['posts', 'feed'] },
    (feed) => feed && { ...feed, pages: feed.pages.map(replaceInPage) },
  );
}
