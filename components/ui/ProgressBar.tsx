import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, usePalette } from '@/lib/theme';

type Props = { value: number; max: number; label: string; tone?: Tone };

export function ProgressBar({ value, max, label, tone = 'primary' }: Props): ReactElement {
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  const backgroundColor = usePalette()[toneColors[tone].foreground];
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-surfaceMuted"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
