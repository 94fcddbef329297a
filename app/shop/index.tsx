import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DealCard, DealSkeleton } from '@/components/shop/DealCard';
import { FilterChips, IconButton, ListScreen } from '@/components/ui';
import { DealKind } from '@/lib/api/generated/madang.schemas';
import { type DealFilter, useDeals } from '@/lib/hooks/use-deals';
import { useProfile } from '@/lib/hooks/use-profile';

export default function ShopRoute(): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const [filter, setFilter] = useState<DealFilter>('all');
  const create = { label: t('shop.create'), onPress: () => router.push('/manager/deals/new') };
  const openSettings = { label: t('notifications.settings'), onPress: () => router.push('/notifications/settings') };
  const filters: { value: DealFilter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...Object.values(DealKind).map((value) => ({ value, label: t(`shop.kinds.${value}`) })),
  ];
  if (isManager) filters.push({ value: 'ended', label: t('shop.ended') });
  return (
    <ListScreen
      layout="cards"
      title={t('shop.title')}
      subtitle={t('shop.subtitle')}
      actions={isManager && <IconButton icon="plus" {...create} />}
      header={<FilterChips options={filters} value={filter} onChange={setFilter} />}
      query={useDeals(filter)}
      skeleton={<DealSkeleton />}
      renderItem={(deal) => <DealCard deal={deal} onPress={() => router.push(`/shop/${deal.id}`)} />}
      empty={{
        icon: 'shopping-outline',
        title: t(filter === 'ended' ? 'shop.emptyEnded' : 'shop.emptyTitle'),
        ...(isManager ? { action: create } : { message: t('shop.emptyMessage'), action: openSettings }),
      }}
    />
  );
}
