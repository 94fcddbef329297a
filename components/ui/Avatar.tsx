import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, usePalette } from '@/lib/theme';

import { Text } from './Text';

const tones: Tone[] = ['primary', 'info', 'warning', 'success'];

function getCodeSum(text: string): number {
  return [...text].reduce((sum, character) => sum + (character.charCodeAt(0) % 31), 0);
}

/** The first character of `name`, on a tint that the name selects. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const [initial = '?'] = name;
  const { foreground, background } = toneColors[tones[getCodeSum(name) % tones.length] ?? 'primary'];
  const style = { width: size, height: size, backgroundColor: usePalette()[background] };
  return (
    <View aria-hidden className="items-center justify-center rounded-full" style={style}>
      <Text strong variant={size >= 56 ? 'title' : 'body'} color={foreground} maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}
