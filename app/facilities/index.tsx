import { FacilitiesSkeleton } from '@/components/facilities/FacilitySkeletons';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingCard } from '@/components/facilities/BookingCard';
import { FacilityCard } from '@/components/facilities/FacilityCard';
import { FilterChips, IconButton, ListScreen, SegmentedControl, SkeletonCards } from '@/components/ui';
import { useBookings } from '@/lib/hooks/use-bookings';
import { useFacilities } from '@/lib/hooks/use-facilities';
import { useProfile } from '@/lib/hooks/use-profile';

const tabs = ['programmes', 'history'] as const;
const periods = ['upcoming', 'past'] as const;

function ManagerFacilities(): ReactElement {
  const { t } = useTranslation();
  const create = { label: t('facilities.create'), onPress: () => router.push('/manager/facilities/new') };
  return (
    <ListScreen
      layout="cards"
      title={t('facilities.manageTitle')}
      subtitle={t('facilities.manageSubtitle')}
      actions={<IconButton icon="plus" {...create} />}
      query={useFacilities()}
      renderItem={(facility) => <FacilityCard facility={facility} />}
      skeleton={<FacilitiesSkeleton />}
      empty={{ icon: 'dumbbell', title: t('facilities.emptyTitle'), action: create }}
    />
  );
}

function ResidentFacilities(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState<(typeof tabs)[number]>(params.tab === 'history' ? 'history' : 'programmes');
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const facilities = useFacilities();
  // Both periods load with the screen, so History is readable offline without having been opened.
  const bookings = { upcoming: useBookings('upcoming'), past: useBookings('past') };
  const frame = { layout: 'cards', title: t('facilities.title'), subtitle: t('facilities.subtitle') } as const;
  const tabControl = (
    <SegmentedControl
      value={tab}
      onChange={setTab}
      options={tabs.map((value) => ({ value, label: t(`facilities.tabs.${value}`) }))}
    />
  );

  if (tab === 'programmes') {
    return (
      <ListScreen
        key={tab}
        {...frame}
        header={tabControl}
        query={facilities}
        renderItem={(facility) => <FacilityCard facility={facility} />}
        skeleton={<FacilitiesSkeleton />}
        empty={{ icon: 'dumbbell', title: t('facilities.emptyTitle'), message: t('facilities.emptyMessage') }}
      />
    );
  }
  return (
    <ListScreen
      key={tab}
      {...frame}
      header={
        <>
          {tabControl}
          <FilterChips
            value={period}
            onChange={setPeriod}
            options={periods.map((value) => ({ value, label: t(`facilities.periods.${value}`) }))}
          />
        </>
      }
      query={bookings[period]}
      renderItem={(booking) => <BookingCard booking={booking} />}
      skeleton={<SkeletonCards />}
      empty={{
        icon: 'calendar-check-outline',
        title: t(`facilities.emptyHistory.${period}`),
        action: { label: t('facilities.browse'), onPress: () => setTab('programmes') },
      }}
    />
  );
}

export default function FacilitiesRoute(): ReactElement {
  return useProfile().access === 'manager' ? <ManagerFacilities /> : <ResidentFacilities />;
}
