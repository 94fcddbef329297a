import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdFeeRow } from '@/components/parking/HouseholdFeeRow';
import { ListScreen, SearchBar } from '@/components/ui';
import { useParkingHouseholds } from '@/lib/hooks/use-parking-fees';

export default function ParkingHouseholdsRoute(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title={t('parkingStaff.households.title')}
      subtitle={t('parkingStaff.households.subtitle')}
      header={<SearchBar placeholder={t('parkingStaff.households.search')} onSearch={setSearch} />}
      search={search}
      query={useParkingHouseholds(search)}
      renderItem={(household) => (
        <HouseholdFeeRow
          household={household}
          onPress={() => router.push(`/manager/parking/households/${household.id}`)}
        />
      )}
      empty={{
        icon: 'home-search-outline',
        title: t('parkingStaff.households.empty'),
        message: t('parkingStaff.households.emptyHint'),
      }}
    />
  );
}
