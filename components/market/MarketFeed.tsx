import { useLargeText } from '@/lib/hooks/use-large-text';
import { ListingRowsSkeleton } from './MarketSkeletons';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedProps } from '@/components/community/feed-props';
import { useFeedSearch } from '@/components/community/use-feed-search';
import { FilterChips, IconButton, ListScreen, Text, Touchable } from '@/components/ui';
import type { Listing, ListingState, ListListingsParams } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useListings } from '@/lib/hooks/use-market';
import { useProfile } from '@/lib/hooks/use-profile';

import { ListingPrice, ListingThumbnail, useListingStateOptions } from './ListingParts';

type Filter = ListingState | 'all' | 'mine';

function toParams(filter: Filter): ListListingsParams {
  if (filter === 'all') return {};
  return filter === 'mine' ? { mine: true } : { state: filter };
}

function ListingRow({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = [
    formatter.formatAge(listing.createdAt),
    listing.chatCount > 0 && t('market.chatCount', { count: listing.chatCount }),
    listing.seller?.nickname ?? t('community.formerResident'),
  ];
  return (
    <Touchable onPress={() => router.push(`/market/${listing.id}`)} className="flex-row items-center gap-3.5 py-3.5">
      <ListingThumbnail url={listing.photoUrls[0]} size={useLargeText() ? 56 : 88} />
      <View className="flex-1 gap-1">
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text variant="caption" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        <ListingPrice price={listing.price} state={listing.state === 'onSale' ? undefined : listing.state} />
      </View>
    </Touchable>
  );
}

export function MarketFeed({ viewSwitcher, ...frame }: FeedProps): ReactElement {
  const { t } = useTranslation();
  const canSell = useProfile().access === 'resident';
  const [filter, setFilter] = useState<Filter>('all');
  const { search, searchButton, searchBar } = useFeedSearch(t('market.searchPlaceholder'));
  const create = canSell ? { label: t('market.create'), onPress: () => router.push('/market/new') } : undefined;
  const filters: { value: Filter; label: string }[] = [
    { value: 'all', label: t('common.all') },
    ...useListingStateOptions(),
  ];
  if (canSell) filters.splice(1, 0, { value: 'mine', label: t('market.mine') });
  return (
    <ListScreen
      {...frame}
      actions={
        <>
          {searchButton}
          {create && <IconButton icon="plus" {...create} />}
        </>
      }
      header={
        <>
          {viewSwitcher}
          {searchBar}
          <FilterChips options={filters} value={filter} onChange={setFilter} />
        </>
      }
      query={useListings({ ...toParams(filter), search: search || undefined })}
      renderItem={(listing) => <ListingRow listing={listing} />}
      search={search}
      skeleton={<ListingRowsSkeleton />}
      empty={{
        icon: 'basket-outline',
        title: t('market.emptyTitle'),
        message: create && t('market.emptyMessage'),
        action: create,
      }}
    />
  );
}
