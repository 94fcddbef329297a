import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame } from '@/components/form';
import {
  Callout,
  Card,
  Icon,
  MonthCalendar,
  OptionCard,
  QueryState,
  Skeleton,
  Text,
  SkeletonGroup,
} from '@/components/ui';
import { SlotBlock, type SlotKind } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSlotAvailability } from '@/lib/hooks/use-slots';
import { getMonthOf, shiftDate } from '@/lib/utils/dates';

const MIN_DAYS_AHEAD = 2;
const blockIcons = { am: 'weather-sunset-up', pm: 'white-balance-sunny' } as const;

function CalendarSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton className="my-2 h-5 w-1/3 self-center" />
        {Array.from({ length: 6 }, (_, index) => (
          <Skeleton key={index} className="my-1.5 h-6 w-full" />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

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

  const isMonthFull = !visibleMonth.isPlaceholderData && visibleMonth.data?.days.every((day) => day[kind].length === 0);
  const { value: selectedBlock, onChange: setBlock } = block.field;
  // Another kind, or an approval that arrives live, can take the selected block.
  const isBlockTaken = !!selectedBlock && selectedDay?.[kind].includes(selectedBlock) === false;

  useEffect(() => {
    if (isBlockTaken) setBlock(null);
  }, [isBlockTaken, setBlock]);

  function listFreeBlocks(candidate: string): SlotBlock[] {
    return visibleMonth.data?.days.find((day) => day.date === candidate)?.[kind] ?? [];
  }

  function selectDate(next: string): void {
    const freeBlocks = listFreeBlocks(next);
    date.field.onChange(next);
    if (!freeBlocks.includes(selectedBlock)) setBlock(freeBlocks.length === 1 ? freeBlocks[0] : null);
  }

  return (
    <>
      <FieldFrame error={date.fieldState.error?.message}>
        <QueryState query={visibleMonth} skeleton={<CalendarSkeleton />}>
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
      {isMonthFull && <Callout tone="neutral" icon="calendar-remove-outline" message={t('moves.monthFull')} />}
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
                isSelected={selectedBlock === value}
                onPress={() => setBlock(value)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </>
  );
}
