import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, usePalette } from '@/lib/theme';

import { Text } from './Text';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { foreground, background } = toneColors[tone];
  return (
    <View className="max-w-full rounded-full px-2.5 py-1" style={{ backgroundColor: usePalette()[background] }}>
      <Text strong tabular variant="micro" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

/** Sits on the top right corner of its parent. Renders nothing for zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="absolute -right-2 -top-1.5 min-w-5 items-center rounded-full bg-danger px-1.5 py-px">
      <Text strong variant="micro" color="onAccent" maxFontSizeMultiplier={1.15} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
