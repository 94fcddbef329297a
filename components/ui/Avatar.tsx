import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, usePalette } from '@/lib/theme';

import { Text } from './Text';

const tones: Tone[] = ['primary', 'info', 'warning', 'success'];

/** The first character of `name`, on a tint that the name selects. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const [initial = '?'] = name;
  const { foreground, background } = toneColors[tones[initial.charCodeAt(0) % tones.length] ?? 'primary'];
  const style = { width: size, height: size, backgroundColor: usePalette()[background] };
  return (
    <View aria-hidden className="items-center justify-center rounded-full" style={style}>
      <Text strong variant={size >= 56 ? 'title' : 'body'} color={foreground} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}
