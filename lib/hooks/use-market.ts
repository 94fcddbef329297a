import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  Chat,
  ChatMessage,
  Listing,
  ListingState,
  ListListingsParams,
  NewListing,
  NewReply,
} from '@/lib/api/generated/madang.schemas';
import {
  createListing,
  deleteListing,
  getChat,
  getListing,
  listChatMessages,
  listChats,
  listListings,
  markChatRead,
  openChat,
  sendChatMessage,
  setListingState,
  updateListing,
} from '@/lib/api/generated/market';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const MESSAGE_PAGE_SIZE = 50;
const listingTopics = ['listings', 'chats'];

export function useListings(filter: ListListingsParams): PagedQuery<Listing> {
  return usePagedQuery({
    queryKey: ['listings', 'feed', filter],
    fetchPage: (cursor) => listListings({ ...filter, cursor }),
  });
}

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({ queryKey: ['listings', 'detail', id], queryFn: () => getListing(id) });
}

export function useSaveListing(isNew: boolean): ApiMutation<Listing, NewListing> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: ({ id, ...content }: NewListing) =>
      isNew ? createListing({ id, ...content }) : updateListing(id, content),
    invalidates: listingTopics,
    successMessage: t(isNew ? 'market.published' : 'common.saved'),
  });
}

export function useSetListingState(id: string): ApiMutation<void, ListingState> {
  return useApiMutation({
    mutationFn: (state: ListingState) => setListingState(id, { state }),
    invalidates: listingTopics,
  });
}

export function useDeleteListing(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteListing, invalidates: listingTopics, successMessage: t('common.deleted') });
}

export function useOpenChat(): ApiMutation<Chat, string> {
  return useApiMutation({ mutationFn: openChat });
}

export function useChats(): PagedQuery<Chat> {
  return usePagedQuery({ queryKey: ['chats', 'list'], fetchPage: (cursor) => listChats({ cursor }) });
}

export function useChat(id: string): UseQueryResult<Chat> {
  return useQuery({ queryKey: ['chats', 'detail', id], queryFn: () => getChat(id) });
}

/** Newest first. */
export function useChatMessages(chatId: string): PagedQuery<ChatMessage> {
  return usePagedQuery({
    queryKey: ['chats', 'messages', chatId],
    fetchPage: (cursor) => listChatMessages(chatId, { cursor, limit: MESSAGE_PAGE_SIZE }),
  });
}

export function useSendChatMessage(chatId: string): ApiMutation<void, NewReply> {
  return useApiMutation({ mutationFn: (reply: NewReply) => sendChatMessage(chatId, reply), invalidates: ['chats'] });
}

/** Marks the chat as read whenever its screen is in front and has unread messages. */
export function useMarkChatRead({ id, unreadCount, updatedAt }: Chat): void {
  const { mutate } = useApiMutation({ mutationFn: markChatRead, invalidates: ['chats'], showsOwnError: true });
  const needsMarking = useIsFocused() && unreadCount > 0;
  useEffect(() => {
    if (needsMarking) mutate(id);
  }, [id, needsMarking, updatedAt, mutate]);
}
