import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/market/ChatScreen';
import { QueryGate } from '@/components/ui';
import { useChat } from '@/lib/hooks/use-market';

export default function ChatRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChat(id);
  return <QueryGate query={query}>{(chat) => <ChatScreen chat={chat} />}</QueryGate>;
}
