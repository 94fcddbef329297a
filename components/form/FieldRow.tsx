import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';

/** Short fields side by side, or stacked with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useLargeText();
  return (
    <View className={joinClasses('gap-3', !isStacked && 'flex-row')}>
      {Children.map(children, (field) => (
        <View className={joinClasses(!isStacked && 'flex-1')}>{field}</View>
      ))}
    </View>
  );
}
