import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui';
import type { HomeDevice } from '@/lib/api/generated/madang.schemas';
import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';

import { DeviceTile } from './DeviceTile';

/** Switches stand in pairs, except with large text. An unpaired switch and each thermostat take the full width. */
function RoomTiles({ devices }: { devices: HomeDevice[] }): ReactElement {
  const switches = devices.filter((device) => !device.setpointRange);
  const thermostats = devices.filter((device) => device.setpointRange);
  const pairedCount = useLargeText() ? 0 : switches.length - (switches.length % 2);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {[...switches, ...thermostats].map((device, index) => (
        <View key={device.id} className={joinClasses('p-1.5', index < pairedCount ? 'w-1/2' : 'w-full')}>
          <DeviceTile device={device} isWide={index >= pairedCount} />
        </View>
      ))}
    </View>
  );
}

export function RoomGrid({ devices }: { devices: HomeDevice[] }): ReactElement[] {
  const rooms = [...new Set(devices.map((device) => device.room))];
  return rooms.map((room) => (
    <Section key={room} title={room}>
      <RoomTiles devices={devices.filter((device) => device.room === room)} />
    </Section>
  ));
}
