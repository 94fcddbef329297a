import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/lib/hooks/use-large-text';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = { options: { value: Value; label: string }[]; value: Value; onChange: (value: Value) => void };

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const isLargeText = useLargeText();
  function selectValue(next: Value): void {
    playHaptic('selection');
    onChange(next);
  }
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-control bg-surfaceMuted px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            className={joinClasses('min-h-12 px-0.5 py-1', isLargeText ? 'grow' : 'flex-1')}
          >
            <View
              className={joinClasses(
                'grow items-center justify-center rounded-[9px] px-1.5 py-1',
                isSelected && 'bg-surface',
              )}
            >
              <Text
                variant="secondary"
                strong={isSelected}
                color={isSelected ? 'text' : 'textSecondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
