import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardFeed } from '@/components/board/BoardFeed';
import { ChatList } from '@/components/market/ChatList';
import { MarketFeed } from '@/components/market/MarketFeed';
import { AccessGate } from '@/components/shell/AccessGate';
import { SegmentedControl } from '@/components/ui';
import { useUnreadCounts } from '@/lib/hooks/use-notifications';
import { useProfile } from '@/lib/hooks/use-profile';

const feeds = { board: BoardFeed, market: MarketFeed, chats: ChatList };

type FeedName = keyof typeof feeds;

function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const [feedName, setFeedName] = useState<FeedName>('board');
  const unreadCount = useUnreadCounts().chats;
  const options: { value: FeedName; label: string }[] = [
    { value: 'board', label: t('board.title') },
    { value: 'market', label: t('market.title') },
  ];
  if (useProfile().access === 'resident') {
    options.push({ value: 'chats', label: [t('market.chats.title'), unreadCount].filter(Boolean).join(' ') });
  }
  const Feed = feeds[feedName];
  return (
    <Feed
      kind="tab"
      title={t('common.tabs.community')}
      subtitle={t('community.subtitle')}
      viewSwitcher={<SegmentedControl options={options} value={feedName} onChange={setFeedName} />}
    />
  );
}

export default function CommunityRoute(): ReactElement {
  return (
    <AccessGate access={['resident', 'manager']}>
      <CommunityScreen />
    </AccessGate>
  );
}
