import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/form';
import { Card, Icon, MonthCalendar, OptionCard, QueryState, Skeleton, Text } from '@/components/ui';
import { SlotBlock, type SlotKind } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSlotAvailability } from '@/lib/hooks/use-slots';
import { getMonthOf, shiftDate } from '@/lib/utils/dates';

const MIN_DAYS_AHEAD = 2;
const blockIcons = { am: 'weather-sunset-up', pm: 'white-balance-sunny' } as const;

/** The fields `date` and `block`, limited to the slots that are free for `kind`. */
export function SlotPicker({ kind }: { kind: SlotKind }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const [month, setMonth] = useState(getMonthOf(shiftDate(today, MIN_DAYS_AHEAD)));
  const date = useController({ name: 'date' });
  const block = useController({ name: 'block' });
  const visibleMonth = useSlotAvailability(month);
  const selectedMonth = useSlotAvailability(date.field.value ? getMonthOf(date.field.value) : month);
  const selectedDay = selectedMonth.data?.days.find((day) => day.date === date.field.value);
  const marks = {
    whole: { tone: 'success', label: t('moves.dayFree') },
    half: { tone: 'warning', label: t('moves.dayPartlyFree') },
  } as const;

  function listFreeBlocks(candidate: string): SlotBlock[] {
    return visibleMonth.data?.days.find((day) => day.date === candidate)?.[kind] ?? [];
  }

  function selectDate(next: string): void {
    const freeBlocks = listFreeBlocks(next);
    date.field.onChange(next);
    if (!freeBlocks.includes(block.field.value)) block.field.onChange(freeBlocks.length === 1 ? freeBlocks[0] : null);
  }

  return (
    <>
      <FieldFrame error={date.fieldState.error?.message}>
        <QueryState query={visibleMonth} skeleton={<Skeleton className="h-96" />}>
          {({ earliestDate, latestDate }) => (
            <Card flush className="p-2">
              <MonthCalendar
                month={month}
                onMonthChange={setMonth}
                minMonth={getMonthOf(earliestDate)}
                maxMonth={getMonthOf(latestDate)}
                selectedDate={date.field.value}
                onSelect={selectDate}
                isDisabled={(day) => listFreeBlocks(day).length === 0}
                getMark={(day) => [undefined, marks.half, marks.whole][listFreeBlocks(day).length]}
              />
              <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 py-2">
                {Object.values(marks).map(({ tone, label }) => (
                  <View key={tone} className="flex-row items-center gap-1.5">
                    <Icon name="circle" size={8} color={tone} />
                    <Text variant="caption">{label}</Text>
                  </View>
                ))}
              </View>
            </Card>
          )}
        </QueryState>
      </FieldFrame>
      {selectedDay && (
        <FieldFrame label={t('moves.time')} error={block.fieldState.error?.message}>
          <View role="radiogroup" aria-label={t('moves.time')} className="gap-2">
            {Object.values(SlotBlock).map((value) => (
              <OptionCard
                key={value}
                icon={blockIcons[value]}
                title={t(`calendar.blocks.${value}`)}
                description={t(selectedDay[kind].includes(value) ? 'moves.blockFree' : 'moves.blockTaken')}
                disabled={!selectedDay[kind].includes(value)}
                isSelected={block.field.value === value}
                onPress={() => block.field.onChange(value)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}
