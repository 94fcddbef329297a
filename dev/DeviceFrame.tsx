import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, RowGroup, SegmentedControl, SwitchRow, Text } from '@/components/ui';
import { ThemeScope } from '@/components/ui/ThemeScope';
import type { PermissionName } from '@/lib/adapters/types/core';

import { coreAdapters } from './adapters/core';
import { BeaconControls } from './BeaconControls';
import { positions, setPermission, useSimulatedDevice } from './device';

const statusOptions = (['undetermined', 'granted', 'denied'] as const).map((value) => ({ value, label: value }));

function DeviceControls(): ReactElement {
  const { isOnline, permissions, position } = useSimulatedDevice();
  return (
    <ScrollView className="max-h-72" contentContainerClassName="gap-2 p-3">
      <RowGroup>
        <SwitchRow
          title="Online"
          value={isOnline}
          onChange={(next) => useSimulatedDevice.setState({ isOnline: next })}
        />
        <SwitchRow
          title="Inside the complex"
          value={position.latitude === positions.inside.latitude}
          onChange={(isInside) =>
            useSimulatedDevice.setState({ position: isInside ? positions.inside : positions.away })
          }
        />
      </RowGroup>
      <BeaconControls />
      {(Object.keys(coreAdapters.permissions) as PermissionName[]).map((name) => (
        <View key={name}>
          <Text variant="caption">{name}</Text>
          <SegmentedControl
            options={statusOptions}
            value={permissions[name] ?? 'undetermined'}
            onChange={(status) => setPermission(name, status)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** Shows the app at phone width, with the simulated device's controls below it. */
export function DeviceFrame({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <ThemeScope>
      <View className="w-full max-w-[430px] flex-1 self-center">
        <View className="flex-1 overflow-hidden">{children}</View>
        <View className="border-t border-border bg-background">
          <Button
            variant="link"
            label={isOpen ? 'Hide simulated device' : 'Simulated device'}
            onPress={() => setOpen(!isOpen)}
          />
          {isOpen && <DeviceControls />}
        </View>
      </View>
    </ThemeScope>
  );
}
