import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatList } from '@/components/market/ChatList';

export default function ChatsRoute(): ReactElement {
  const { t } = useTranslation();
  return <ChatList title={t('market.chats.title')} />;
}
