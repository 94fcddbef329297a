import { joinClasses } from '@/lib/utils/class-names';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Byline } from '@/components/community/Byline';
import { AttachmentGallery, MediaImage } from '@/components/media';
import { Card, Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { Post } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import type { PostActions } from './use-post-actions';

const COUNTER_CLASSES = 'min-h-12 min-w-12 flex-row items-center gap-1.5 pr-2';

type Props = { post: Post; actions: PostActions };

function PostByline({ post, onOpenMenu }: { post: Post; onOpenMenu?: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Byline
      member={post.author}
      official={post.official}
      details={[
        t(`board.topics.${post.topic}`),
        formatter.formatAge(post.createdAt),
        post.edited && t('community.edited'),
      ]}
      trailing={
        onOpenMenu && <IconButton plain icon="dots-horizontal" label={t('board.postMenu')} onPress={onOpenMenu} />
      }
    />
  );
}

function LikeButton({ post, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const color = post.liked ? 'danger' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={post.liked}
      aria-label={t('board.likes', { total: post.likeCount })}
      onPress={() => actions.toggleLike(post)}
      className={COUNTER_CLASSES}
    >
      <Icon name={post.liked ? 'heart' : 'heart-outline'} size={20} color={color} />
      <Text tabular variant="secondary" color={color}>
        {post.likeCount}
      </Text>
    </Touchable>
  );
}

/** A post in the feed. It holds no state, because the list recycles its rows. */
export function PostCard({ post, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const openPost = (): void => router.push(`/posts/${post.id}`);
  const [coverUrl, ...otherUrls] = post.photoUrls;
  return (
    <Card flush className="px-4 pb-1 pt-4">
      <PostByline post={post} onOpenMenu={() => actions.openMenu(post)} />
      <Touchable onPress={openPost} className={joinClasses('min-h-12 gap-3 pt-3', !isLargeText && 'flex-row')}>
        <Text numberOfLines={4} className={joinClasses(!isLargeText && 'flex-1')}>
          {post.text}
        </Text>
        {coverUrl !== undefined && (
          <View className="self-start">
            <MediaImage thumbnail url={coverUrl} className="h-20 w-20 rounded-control" />
            {otherUrls.length > 0 && (
              <View className="absolute bottom-1 right-1 rounded-full bg-text px-2">
                <Text strong variant="micro" color="surface">{`+${otherUrls.length}`}</Text>
              </View>
            )}
          </View>
        )}
      </Touchable>
      <View className="flex-row gap-1">
        <LikeButton post={post} actions={actions} />
        <Touchable
          aria-label={t('board.comments', { total: post.commentCount })}
          onPress={openPost}
          className={COUNTER_CLASSES}
        >
          <Icon name="comment-outline" size={20} color="textSecondary" />
          <Text tabular variant="secondary">
            {post.commentCount}
          </Text>
        </Touchable>
      </View>
    </Card>
  );
}

/** The whole post, above its comments. */
export function PostDetailCard({ post, actions }: Props): ReactElement {
  return (
    <Card>
      <PostByline post={post} />
      <Text selectable>{post.text}</Text>
      <AttachmentGallery urls={post.photoUrls} />
      {post.status === 'visible' && (
        <View className="-my-3 flex-row">
          <LikeButton post={post} actions={actions} />
        </View>
      )}
    </Card>
  );
}
