import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Callout, Icon, Row, RowGroup, Sheet, Text } from '@/components/ui';
import type { Charger, ChargerStation } from '@/lib/api/generated/madang.schemas';
import { dialNumber } from '@/lib/utils/dialer';

import { statusTones } from './stations';

function ChargerRow({ charger }: { charger: Charger }): ReactElement {
  const { t } = useTranslation();
  const details = [
    ...charger.connectors.map((connector) => t(`chargers.connectors.${connector}`)),
    charger.outputKilowatts && `${charger.outputKilowatts}kW`,
    charger.restricted && t('chargers.restricted'),
  ];
  return (
    <Row
      title={t('chargers.chargerName', { id: charger.id })}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Badge tone={statusTones[charger.status]} label={t(`chargers.statuses.${charger.status}`)} />}
    />
  );
}

export function StationSheet({ station, onClose }: { station: ChargerStation; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { hours, operator, operatorPhone, restriction } = station;
  return (
    <Sheet title={station.name} onClose={onClose}>
      <Text selectable variant="secondary">
        {[station.address, hours].filter(Boolean).join('\n')}
      </Text>
      {restriction !== '' && <Callout tone="warning" icon="lock-outline" message={restriction} />}
      <RowGroup>
        {station.chargers.map((charger) => (
          <ChargerRow key={charger.id} charger={charger} />
        ))}
      </RowGroup>
      {operatorPhone !== '' && (
        <RowGroup>
          <Row
            title={operator || t('chargers.operator')}
            subtitle={operatorPhone}
            trailing={<Icon name="phone-outline" color="primary" />}
            onPress={() => dialNumber(operatorPhone)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
