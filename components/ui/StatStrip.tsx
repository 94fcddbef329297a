import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';

import { Text } from './Text';

/** Figures side by side at the bottom of a flush Card. */
export function StatStrip({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const isStacked = useLargeText();
  return (
    <View className={joinClasses('border-t border-border', !isStacked && 'flex-row')}>
      {stats.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={joinClasses(
            'border-border px-4 py-3',
            !isStacked && 'flex-1',
            index > 0 && (isStacked ? 'border-t' : 'border-l'),
          )}
        >
          <Text variant="caption">{label}</Text>
          <Text strong tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
