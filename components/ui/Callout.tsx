import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Tone, toneColors, usePalette } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { message: string; tone?: Tone; icon?: IconName };

export function Callout({ message, tone = 'info', icon = 'information-outline' }: Props): ReactElement {
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="flex-row items-center gap-2.5 rounded-control px-4 py-3"
      style={{ backgroundColor: usePalette()[background] }}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Text strong variant="secondary" color={foreground} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
