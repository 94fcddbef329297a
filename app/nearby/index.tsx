import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { categoryStyles, listCategoryOptions } from '@/components/nearby/categories';
import { OriginBar } from '@/components/nearby/OriginBar';
import { formatPlaceSummary } from '@/components/nearby/place-summary';
import { Badge, IconButton, ListScreen, Row, SearchBar, SegmentedControl } from '@/components/ui';
import type { PlaceCategory, PlaceSummary } from '@/lib/api/generated/madang.schemas';
import { useDistanceOrigin } from '@/lib/hooks/use-distance-origin';
import { usePlaces } from '@/lib/hooks/use-places';
import { useProfile } from '@/lib/hooks/use-profile';
import { sortByDistance, type WithDistance } from '@/lib/utils/proximity';

/** Every word of `search` must occur, whatever the letter case and the spacing of the place's text. */
function matchesSearch({ name, specialty, address }: PlaceSummary, search: string): boolean {
  const text = `${name}/${specialty}/${address}`.replaceAll(' ', '').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

function PlaceRow({ place, category }: { place: WithDistance<PlaceSummary>; category: PlaceCategory }): ReactElement {
  const { t } = useTranslation();
  const summary = formatPlaceSummary(place);
  return (
    <Row
      title={place.name}
      subtitle={[summary, place.address].filter(Boolean).join('\n')}
      trailing={place.hasCoupon ? <Badge tone="danger" label={t('coupons.badge')} /> : undefined}
      onPress={() => router.push(`/nearby/${place.id}`)}
      {...categoryStyles[category]}
    />
  );
}

export default function NearbyRoute(): ReactElement {
  const { t } = useTranslation();
  const isManager = useProfile().access === 'manager';
  const origin = useDistanceOrigin();
  const [category, setCategory] = useState<PlaceCategory>('hospital');
  const [search, setSearch] = useState('');
  const query = usePlaces(category);
  const matches = query.data?.items.filter((place) => matchesSearch(place, search));
  const importPlaces = {
    label: t('nearby.import.title'),
    onPress: () => router.push(`/manager/places/import?category=${category}`),
  };
  return (
    <ListScreen
      title={t('nearby.title')}
      actions={
        isManager ? (
          <>
            <IconButton icon="file-upload-outline" {...importPlaces} />
            <IconButton
              icon="plus"
              label={t('nearby.create')}
              onPress={() => router.push(`/manager/places/new?category=${category}`)}
            />
          </>
        ) : (
          <IconButton
            icon="ticket-percent-outline"
            label={t('coupons.title')}
            onPress={() => router.push('/coupons')}
          />
        )
      }
      header={
        <>
          <SegmentedControl options={listCategoryOptions()} value={category} onChange={setCategory} />
          <SearchBar placeholder={t('nearby.searchPlaceholder')} onSearch={setSearch} />
          <OriginBar origin={origin} />
        </>
      }
      query={{ ...query, data: matches && sortByDistance(matches, origin.coordinates) }}
      renderItem={(place) => <PlaceRow place={place} category={category} />}
      search={search}
      empty={{
        ...categoryStyles[category],
        title: t('nearby.emptyTitle'),
        message: t('nearby.emptyMessage'),
        action: isManager ? importPlaces : undefined,
      }}
    />
  );
}
