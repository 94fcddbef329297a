import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedProps } from '@/components/community/feed-props';
import { useFeedSearch } from '@/components/community/use-feed-search';
import { FilterChips, IconButton, ListScreen } from '@/components/ui';
import { PostTopic } from '@/lib/api/generated/madang.schemas';
import { usePosts } from '@/lib/hooks/use-board';

import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePostActions } from './use-post-actions';

export function BoardFeed({ viewSwitcher, ...frame }: FeedProps): ReactElement {
  const { t } = useTranslation();
  const [topic, setTopic] = useState<PostTopic | 'all'>('all');
  const { search, searchButton, searchBar } = useFeedSearch(t('board.searchPlaceholder'));
  const actions = usePostActions();
  const create = { label: t('board.create'), onPress: () => router.push('/posts/new') };
  const topics = Object.values(PostTopic).map((value) => ({ value, label: t(`board.topics.${value}`) }));
  return (
    <ListScreen
      {...frame}
      layout="cards"
      actions={
        <>
          {searchButton}
          <IconButton icon="pencil-outline" {...create} />
        </>
      }
      header={
        <>
          {viewSwitcher}
          {searchBar}
          <FilterChips<PostTopic | 'all'>
            options={[{ value: 'all', label: t('common.all') }, ...topics]}
            value={topic}
            onChange={setTopic}
          />
        </>
      }
      query={usePosts(topic === 'all' ? undefined : topic, search)}
      renderItem={(post) => <PostCard post={post} actions={actions} />}
      getItemType={(post) => (post.photoUrls.length > 0 ? 'photo' : 'text')}
      search={search}
      skeleton={<PostSkeleton />}
      empty={{
        icon: 'forum-outline',
        title: t('board.emptyTitle'),
        message: t('board.emptyMessage'),
        action: create,
      }}
    />
  );
}
