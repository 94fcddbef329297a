import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup, SegmentedControl, SwitchRow, Text } from '@/components/ui';
import { useEntryValue } from '@/lib/entry/storage';

import { useSimulatedBeacons } from './adapters/entry';

const signalOptions = [
  { value: '-100', label: 'away' },
  { value: '-76', label: 'weak' },
  { value: '-55', label: 'at the door' },
];

/** Sets the radio, and the signal of each door that the signed-in member can open. */
export function BeaconControls(): ReactElement {
  const { radio, signals } = useSimulatedBeacons();
  const doors = useEntryValue('doors') ?? [];
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Bluetooth radio"
          value={radio === 'on'}
          onChange={(isOn) => useSimulatedBeacons.setState({ radio: isOn ? 'on' : 'off' })}
        />
      </RowGroup>
      {doors.map(
        ({ id, name, beaconId }) =>
          beaconId !== undefined && (
            <View key={id}>
              <Text variant="caption">Beacon of {name}</Text>
              <SegmentedControl
                options={signalOptions}
                value={String(signals[beaconId] ?? -100)}
                onChange={(rssi) => useSimulatedBeacons.setState({ signals: { ...signals, [beaconId]: Number(rssi) } })}
              />
            </View>
          ),
      )}
    </>
  );
}
