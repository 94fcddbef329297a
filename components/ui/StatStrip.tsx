import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClasses } from '@/lib/utils/class-names';

import { Text } from './Text';

/** Figures side by side at the bottom of a flush Card. */
export function StatStrip({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  return (
    <View className="flex-row border-t border-border">
      {stats.map(({ label, value }, index) => (
        <View key={label} accessible className={joinClasses('flex-1 px-4 py-3', index > 0 && 'border-l border-border')}>
          <Text variant="caption">{label}</Text>
          <Text strong tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
