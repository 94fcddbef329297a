import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StationCard } from '@/components/chargers/StationCard';
import { filterByConnector, findOldestUpdate, listConnectors } from '@/components/chargers/stations';
import { StationSheet } from '@/components/chargers/StationSheet';
import { OriginBar } from '@/components/nearby/OriginBar';
import { Callout, FilterChips, IconButton, ListScreen } from '@/components/ui';
import type { ChargerConnector } from '@/lib/api/generated/madang.schemas';
import { useChargerStations, useIsOutdated } from '@/lib/hooks/use-chargers';
import { useDistanceOrigin } from '@/lib/hooks/use-distance-origin';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { sortByDistance } from '@/lib/utils/proximity';

export default function ChargersRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const origin = useDistanceOrigin();
  const query = useChargerStations();
  const [connector, setConnector] = useState<ChargerConnector | 'all'>('all');
  const [openStationId, setOpenStationId] = useState<string>();
  const { items: stations = [], feedState = 'ready' } = query.data ?? {};
  const updatedAt = findOldestUpdate(stations);
  const isOutdated = useIsOutdated(updatedAt);
  const openStation = stations.find(({ id }) => id === openStationId);
  const editDistricts = {
    label: t('chargers.districts.title'),
    onPress: () => router.push('/manager/charger-districts'),
  };
  const connectorOptions = listConnectors(stations).map((value) => ({
    value,
    label: t(`chargers.connectors.${value}`),
  }));
  return (
    <>
      <ListScreen
        layout="cards"
        title={t('chargers.title')}
        subtitle={updatedAt && t('chargers.updatedAt', { time: formatter.formatDateTime(updatedAt) })}
        actions={isManager && <IconButton icon="cog-outline" {...editDistricts} />}
        header={
          stations.length > 0 && (
            <>
              {isOutdated && <Callout tone="warning" icon="clock-alert-outline" message={t('chargers.outdated')} />}
              <FilterChips
                options={[{ value: 'all', label: t('common.all') }, ...connectorOptions]}
                value={connector}
                onChange={setConnector}
              />
              <OriginBar origin={origin} />
            </>
          )
        }
        query={{
          ...query,
          data: query.data && sortByDistance(filterByConnector(stations, connector), origin.coordinates),
        }}
        renderItem={(station) => <StationCard station={station} onPress={() => setOpenStationId(station.id)} />}
        empty={{
          icon: 'ev-station',
          tone: 'neutral',
          title: t(`chargers.empty.${feedState}.title`),
          message: t(`chargers.empty.${feedState}.message`),
          action: isManager && feedState !== 'unavailable' ? editDistricts : undefined,
        }}
      />
      {openStation && <StationSheet station={openStation} onClose={() => setOpenStationId(undefined)} />}
    </>
  );
}
