import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, type Tone, toneColors, usePalette } from '@/lib/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

type IconChipProps = { icon: IconName; tone?: Tone; size?: number };

export function IconChip({ icon, tone = 'primary', size = 40 }: IconChipProps): ReactElement {
  const { foreground, background } = toneColors[tone];
  const style = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: usePalette()[background] };
  return (
    <View className="items-center justify-center" style={style}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={foreground} />
    </View>
  );
}
