import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';

/** `firstFlex` is the first field's width relative to each other field's. */
type Props = PropsWithChildren<{ firstFlex?: number }>;

/** Short fields side by side, or stacked with large text. */
export function FieldRow({ firstFlex = 1, children }: Props): ReactElement {
  const isStacked = useLargeText();
  return (
    <View className={joinClasses('gap-3', !isStacked && 'flex-row')}>
      {Children.map(children, (field, index) => (
        <View style={!isStacked && { flex: index === 0 ? firstFlex : 1 }}>{field}</View>
      ))}
    </View>
  );
}
