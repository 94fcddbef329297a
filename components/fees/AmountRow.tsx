import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';

type Props = PropsWithChildren<{ label: string; amount: number; isTotal?: boolean }>;

/** A label and an amount. The children stand before the amount. */
export function AmountRow({ label, amount, isTotal, children }: Props): ReactElement {
  return (
    <View accessible className="min-h-14 flex-row flex-wrap items-center gap-x-3 py-4">
      <Text strong={isTotal} className="shrink">
        {label}
      </Text>
      <View className="ml-auto shrink flex-row flex-wrap items-center justify-end gap-x-3">
        {children}
        <Text strong tabular color={isTotal ? 'primary' : 'text'}>
          {useFormatter().formatAmount(amount)}
        </Text>
      </View>
    </View>
  );
}
