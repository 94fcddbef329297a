import { joinClasses } from '@/lib/utils/class-names';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberAvatar } from '@/components/community/Byline';
import type { FeedProps } from '@/components/community/feed-props';
import { Badge, IconButton, ListScreen, Text, Touchable } from '@/components/ui';
import type { Chat } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useChats } from '@/lib/hooks/use-market';

import { ListingThumbnail } from './ListingParts';

function ChatRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isLargeText = useLargeText();
  const isUnread = chat.unreadCount > 0;
  return (
    <Touchable onPress={() => router.push(`/chats/${chat.id}`)} className="flex-row items-center gap-3 py-3">
      {!isLargeText && <MemberAvatar member={chat.counterpart} size={44} />}
      <View className="flex-1">
        <View className={joinClasses('flex-row items-center gap-x-2', isLargeText && 'flex-wrap')}>
          <Text strong numberOfLines={1} className="shrink">
            {chat.counterpart?.nickname ?? t('community.formerResident')}
          </Text>
          {isUnread && <Badge tone="danger" label={t('market.chats.unread', { total: chat.unreadCount })} />}
        </View>
        <Text variant="secondary" numberOfLines={isLargeText ? 2 : 1} color={isUnread ? 'text' : 'textSecondary'}>
          {chat.lastMessage}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {`${formatter.formatAge(chat.updatedAt)} · ${chat.listing.title || t('market.withdrawn')}`}
        </Text>
      </View>
      <ListingThumbnail url={chat.listing.photoUrl} size={48} />
    </Touchable>
  );
}

export function ChatList({ viewSwitcher, ...frame }: FeedProps): ReactElement {
  const { t } = useTranslation();
  const browse = { label: t('market.chats.browse'), onPress: () => router.push('/market') };
  return (
    <ListScreen
      {...frame}
      actions={
        <IconButton
          icon="account-cancel-outline"
          label={t('moderation.blockedUsers')}
          onPress={() => router.push('/blocked-users')}
        />
      }
      header={viewSwitcher}
      query={useChats()}
      renderItem={(chat) => <ChatRow chat={chat} />}
      empty={{
        icon: 'chat-outline',
        title: t('market.chats.emptyTitle'),
        message: t('market.chats.emptyMessage'),
        action: browse,
      }}
    />
  );
}
