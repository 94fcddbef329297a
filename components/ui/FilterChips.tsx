import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '@/lib/hooks/use-formatter';
import { joinClasses } from '@/lib/utils/class-names';
import { playHaptic } from '@/lib/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = { label: string; isSelected: boolean; onPress: () => void; role: 'radio' | 'checkbox' };

export function Chip({ label, isSelected, onPress, role }: ChipProps): ReactElement {
  function selectChip(): void {
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={selectChip}
      className="min-h-12 max-w-full justify-center py-1"
    >
      <View
        className={joinClasses(
          'min-w-12 items-center rounded-full border px-3.5 py-2',
          isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-surface',
        )}
      >
        <Text variant="secondary" strong={isSelected} color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

type Props<Value> = {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterChips<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const formatter = useFormatter();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="px-4"
    >
      <View role="radiogroup" className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={
              option.count === undefined ? option.label : `${option.label} ${formatter.formatNumber(option.count)}`
            }
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
