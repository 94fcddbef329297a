import { MessagesSkeleton } from './MarketSkeletons';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReplyBar } from '@/components/community/ReplyBar';
import { useContentMenu } from '@/components/community/use-content-menu';
import { Callout, Card, Icon, IconButton, QueryState, Text } from '@/components/ui';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import type { Chat, ChatListing, ChatMessage } from '@/lib/api/generated/madang.schemas';
import { useMarkChatRead, useSendChatMessage } from '@/lib/hooks/use-market';
import type { PagedQuery } from '@/lib/hooks/use-paged-query';
import { navigateBack } from '@/lib/utils/navigation';

import { ListingPrice, ListingThumbnail } from './ListingParts';
import { MessageBubble } from './MessageBubble';

/** Lifts the messages by as much as the keyboard lifts the footer. */
function MessageScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView offset={useSafeAreaInsets().bottom} {...props} />;
}

function ListingSummary({ listing }: { listing: ChatListing }): ReactElement {
  const { t } = useTranslation();
  const openListing = listing.withdrawn ? undefined : () => router.push(`/market/${listing.id}`);
  return (
    <Card flush onPress={openListing} className="mx-4 flex-row items-center gap-3 p-3">
      <ListingThumbnail url={listing.photoUrl} size={48} />
      <View className="flex-1">
        {listing.title !== '' && (
          <Text variant="secondary" color="text" numberOfLines={1}>
            {listing.title}
          </Text>
        )}
        {openListing ? (
          <ListingPrice price={listing.price} state={listing.state === 'onSale' ? undefined : listing.state} />
        ) : (
          <Text variant="caption">{t('market.withdrawn')}</Text>
        )}
      </View>
      {openListing && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
}

export function ChatScreen({ chat, history }: { chat: Chat; history: PagedQuery<ChatMessage> }): ReactElement {
  const { id, counterpart, state } = chat;
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const sending = useSendChatMessage(id);
  const openContentMenu = useContentMenu();
  const messages = [...(history.data ?? [])].reverse();
  useMarkChatRead(chat);

  function openMenu(kind: 'user' | 'message', targetId: string): void {
    openContentMenu({ kind, id: targetId, author: counterpart, onUnavailable: navigateBack });
  }

  function loadEarlierMessages(): void {
    if (history.hasNextPage && history.fetchStatus === 'idle') void history.fetchNextPage();
  }

  return (
    <ScreenFrame
      headerCenter={
        <Text role="heading" variant="section" numberOfLines={1} className="text-center">
          {counterpart?.nickname ?? t('community.formerResident')}
        </Text>
      }
      actions={
        counterpart && (
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => openMenu('user', counterpart.id)}
          />
        )
      }
      footer={
        <>
          {state !== 'open' && (
            <Callout tone="neutral" icon="lock-outline" message={t(`market.chats.states.${state}`)} />
          )}
          <ReplyBar
            draftKey={`message:${id}`}
            placeholder={t('market.chats.placeholder')}
            mutation={sending}
            onSent={() => listRef.current?.scrollToEnd()}
          />
        </>
      }
    >
      <ListingSummary listing={chat.listing} />
      {messages.length === 0 ? (
        <View className="flex-1 p-4">
          <QueryState
            query={history}
            skeleton={<MessagesSkeleton />}
            empty={{
              icon: 'hand-wave-outline',
              title: t('market.chats.startTitle'),
              message: t('market.chats.startMessage'),
            }}
          >
            {() => null}
          </QueryState>
        </View>
      ) : (
        <FlashList
          ref={listRef}
          data={messages}
          keyExtractor={(message) => message.id}
          getItemType={(message) => (message.mine ? 'mine' : 'theirs')}
          renderItem={({ item, index }) => (
            <MessageBubble
              message={item}
              previous={messages[index - 1]}
              next={messages[index + 1]}
              onOpenMenu={() => openMenu('message', item.id)}
            />
          )}
          renderScrollComponent={MessageScrollView}
          maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 }}
          onStartReached={loadEarlierMessages}
          contentContainerStyle={{ paddingHorizontal: 16 }}
          keyboardDismissMode="on-drag"
        />
      )}
    </ScreenFrame>
  );
}
