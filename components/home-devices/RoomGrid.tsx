import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui';
import type { HomeDevice } from '@/lib/api/generated/madang.schemas';

import { DeviceTile } from './DeviceTile';

/** Thermostats come first, so that tiles of the same height share a row. */
function sortTiles(devices: HomeDevice[]): HomeDevice[] {
  return [...devices.filter((device) => device.setpointRange), ...devices.filter((device) => !device.setpointRange)];
}

export function RoomGrid({ devices }: { devices: HomeDevice[] }): ReactElement[] {
  const rooms = [...new Set(devices.map((device) => device.room))];
  return rooms.map((room) => (
    <Section key={room} title={room}>
      <View className="-m-1.5 flex-row flex-wrap items-start">
        {sortTiles(devices.filter((device) => device.room === room)).map((device) => (
          <View key={device.id} className="w-1/2 p-1.5">
            <DeviceTile device={device} />
          </View>
        ))}
      </View>
    </Section>
  ));
}
