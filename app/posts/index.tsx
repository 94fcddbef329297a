import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardFeed } from '@/components/board/BoardFeed';

export default function PostsRoute(): ReactElement {
  const { t } = useTranslation();
  return <BoardFeed title={t('board.title')} />;
}
