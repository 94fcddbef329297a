import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconChip, type IconName, Text, Touchable } from '@/components/ui';
import type { Tone } from '@/lib/theme';

type Props = PropsWithChildren<Omit<ComponentProps<typeof Touchable>, 'children'>> & {
  title: string;
  icon: IconName;
  tone: Tone;
};

/** One of four tiles in a row. `children` is a mark on the corner of the icon. */
export function ShortcutTile({ title, icon, tone, children, ...props }: Props): ReactElement {
  return (
    <Touchable className="w-1/4 items-center gap-1.5 px-0.5 py-2.5" {...props}>
      <View>
        <IconChip icon={icon} tone={tone} size={46} />
        {children}
      </View>
      <Text variant="caption" color="text" maxFontSizeMultiplier={1.5} className="text-center">
        {title}
      </Text>
    </Touchable>
  );
}

export function ShortcutGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="border-t border-border px-2 pb-1 pt-3">
      <Text strong role="heading" variant="secondary" className="px-2">
        {title}
      </Text>
      <View className="flex-row flex-wrap">{children}</View>
    </View>
  );
}
