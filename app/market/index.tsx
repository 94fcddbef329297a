import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarketFeed } from '@/components/market/MarketFeed';

export default function MarketRoute(): ReactElement {
  const { t } = useTranslation();
  return <MarketFeed title={t('market.title')} />;
}
