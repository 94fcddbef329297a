import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconChip, type IconName, Text, Touchable } from '@/components/ui';
import { useLargeText } from '@/lib/hooks/use-large-text';
import type { Tone } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';

type Props = PropsWithChildren<Omit<ComponentProps<typeof Touchable>, 'children'>> & {
  title: string;
  icon: IconName;
  tone: Tone;
};

/** One of four tiles in a row, or of two with large text. `children` is a mark on the corner of the icon. */
export function ShortcutTile({ title, icon, tone, children, ...props }: Props): ReactElement {
  return (
    <Touchable
      className={joinClasses('items-center gap-1.5 px-0.5 py-2.5', useLargeText() ? 'w-1/2' : 'w-1/4')}
      {...props}
    >
      <View>
        <IconChip icon={icon} tone={tone} size={46} />
        {children}
      </View>
      <Text variant="caption" color="text" className="text-center">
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
