import { MessagesSkeleton } from '@/components/market/MarketSkeletons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/market/ChatScreen';
import { QueryGate } from '@/components/ui';
import { useChat, useChatMessages } from '@/lib/hooks/use-market';

export default function ChatRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChat(id);
  const history = useChatMessages(id);
  return (
    <QueryGate query={query} skeleton={<MessagesSkeleton />}>
      {(chat) => <ChatScreen chat={chat} history={history} />}
    </QueryGate>
  );
}
