import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, RowGroup, SwitchRow, Text } from '@/components/ui';
import type { Door } from '@/lib/api/generated/madang.schemas';
import { setEntryValue, useEntryValue } from '@/lib/entry/storage';
import { usePermission } from '@/lib/hooks/use-permission';

import { BluetoothRow, LocationRow } from './SensorRows';

function HandsFreeSwitch(): ReactElement {
  const { t } = useTranslation();
  const backgroundLocation = usePermission('backgroundLocation', {
    title: t('doors.handsFree.disclosureTitle'),
    message: t('doors.handsFree.disclosure'),
    confirmLabel: t('doors.handsFree.accept'),
  });
  const isRequested = useEntryValue('handsFree') === true;
  const isGranted = backgroundLocation.status === 'granted';

  async function enableHandsFree(): Promise<void> {
    if (await backgroundLocation.request()) setEntryValue('handsFree', true);
  }

  const lacksPermission = !isGranted && (isRequested || backgroundLocation.status === 'denied');
  return (
    <SwitchRow
      icon="cellphone-wireless"
      title={t('doors.handsFree.title')}
      subtitle={t(lacksPermission ? 'doors.handsFree.needsPermission' : 'doors.handsFree.hint')}
      value={isRequested && isGranted}
      onChange={(isOn) => (isOn ? void enableHandsFree() : setEntryValue('handsFree', false))}
    />
  );
}

export function AutoEntrySettings({ doors }: { doors: Door[] }): ReactElement {
  const { t } = useTranslation();
  const bluetooth = usePermission('bluetooth');
  const location = usePermission('location');
  const isRequested = useEntryValue('autoEntry') === true;

  function findBlocker(): 'noBeacons' | 'needsLocation' | 'needsBluetooth' | undefined {
    if (doors.every((door) => door.beaconId === undefined)) return 'noBeacons';
    if (location.status === 'denied') return 'needsLocation';
    return bluetooth.status === 'denied' ? 'needsBluetooth' : undefined;
  }

  async function enableAutoEntry(): Promise<void> {
    if ((await bluetooth.request()) && (await location.request())) setEntryValue('autoEntry', true);
  }

  const blocker = findBlocker();
  const isOn = isRequested && !blocker && bluetooth.status === 'granted' && location.status === 'granted';
  return (
    <>
      {blocker && <Callout tone="warning" message={t(`doors.auto.${blocker}`)} />}
      <RowGroup>
        <SwitchRow
          icon="walk"
          title={t('doors.auto.title')}
          subtitle={t('doors.auto.hint')}
          value={isOn}
          disabled={blocker !== undefined}
          onChange={(next) => (next ? void enableAutoEntry() : setEntryValue('autoEntry', false))}
        />
        {isOn && <HandsFreeSwitch />}
        <BluetoothRow />
        <LocationRow />
      </RowGroup>
      <Text variant="caption" className="px-1">
        {t('doors.privacyNote')}
      </Text>
    </>
  );
}
