import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { joinClasses } from '@/lib/utils/class-names';
import { formatPlate } from '@/lib/utils/parking';

/** A normalised plate, drawn with the blue band of a Korean number plate. */
export function Plate({ plate, large }: { plate: string; large?: boolean }): ReactElement {
  return (
    <View
      className={joinClasses(
        'max-w-full shrink flex-row overflow-hidden border-borderStrong bg-surface',
        large ? 'rounded-control border-2' : 'rounded-lg border',
      )}
    >
      <View className={joinClasses('bg-info', large ? 'w-4' : 'w-2')} />
      <Text
        tabular
        variant={large ? 'figure' : 'section'}
        className={joinClasses('shrink', large ? 'px-4 py-2' : 'px-2.5 py-1')}
      >
        {formatPlate(plate)}
      </Text>
    </View>
  );
}
