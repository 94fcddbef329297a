import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Row } from '@/components/ui';
import type { ChargerStation } from '@/lib/api/generated/madang.schemas';
import { formatDistance, type WithDistance } from '@/lib/utils/proximity';

import { listConnectors } from './stations';

type Props = { station: WithDistance<ChargerStation>; onPress: () => void };

export function StationCard({ station, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { chargers, distanceMeters } = station;
  const availableCount = chargers.filter(({ status }) => status === 'available').length;
  const tone = availableCount > 0 ? 'success' : 'neutral';
  const connectorNames = listConnectors([station]).map((connector) => t(`chargers.connectors.${connector}`));
  return (
    <Card onPress={onPress}>
      <View className="-my-3">
        <Row
          icon="ev-station"
          tone={tone}
          title={station.name}
          subtitle={connectorNames.join(' · ') || t('chargers.unknownConnector')}
          value={distanceMeters === undefined ? undefined : formatDistance(distanceMeters)}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          tone={tone}
          label={t('chargers.availableCount', { available: availableCount, total: chargers.length })}
        />
        {chargers.some(({ restricted }) => restricted) && <Badge tone="warning" label={t('chargers.restricted')} />}
        {station.freeParking && <Badge tone="info" label={t('chargers.freeParking')} />}
      </View>
    </Card>
  );
}
