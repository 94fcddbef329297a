import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParcelCard } from '@/components/parcels/ParcelCard';
import { Button, ListScreen, SearchBar, SegmentedControl } from '@/components/ui';
import { ParcelStatus } from '@/lib/api/generated/madang.schemas';
import { useParcels } from '@/lib/hooks/use-parcels';
import { useProfile } from '@/lib/hooks/use-profile';

export default function ParcelsRoute(): ReactElement {
  const { t } = useTranslation();
  const isStaff = useProfile().access !== 'resident';
  const [status, setStatus] = useState<ParcelStatus>('held');
  const [search, setSearch] = useState('');
  const statuses = Object.values(ParcelStatus).map((value) => ({ value, label: t(`parcels.statuses.${value}`) }));
  return (
    <ListScreen
      layout="cards"
      title={t('parcels.title')}
      subtitle={t(isStaff ? 'parcels.staffSubtitle' : 'parcels.subtitle')}
      header={
        <>
          <SegmentedControl options={statuses} value={status} onChange={setStatus} />
          {isStaff && <SearchBar placeholder={t('parcels.searchPlaceholder')} onSearch={setSearch} />}
        </>
      }
      footer={isStaff && <Button icon="plus" label={t('parcels.create')} onPress={() => router.push('/parcels/new')} />}
      query={useParcels(status, search)}
      renderItem={(parcel) => <ParcelCard key={parcel.id} parcel={parcel} isStaff={isStaff} />}
      search={search}
      empty={{
        icon: 'package-variant',
        title: t(`parcels.empty.${status}`),
        message: isStaff ? undefined : t('parcels.emptyMessage'),
      }}
    />
  );
}
