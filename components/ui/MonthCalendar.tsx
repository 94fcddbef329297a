import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/lib/hooks/use-formatter';
import { type Tone, toneColors, usePalette } from '@/lib/theme';
import { joinClasses } from '@/lib/utils/class-names';
import { getMonthOf, listMonthWeeks, listWeekDates, shiftMonth } from '@/lib/utils/dates';

import { IconButton } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SelectorProps = { month: string; onMonthChange: (month: string) => void; minMonth?: string; maxMonth?: string };

export function MonthSelector({ month, onMonthChange, minMonth = '', maxMonth = '9999' }: SelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center">
      <IconButton
        plain
        icon="chevron-left"
        label={t('common.previousMonth')}
        disabled={month <= minMonth}
        onPress={() => onMonthChange(shiftMonth(month, -1))}
      />
      <Text variant="section" className="shrink text-center" aria-live="polite" maxFontSizeMultiplier={1.3}>
        {useFormatter().formatMonth(month)}
      </Text>
      <IconButton
        plain
        icon="chevron-right"
        label={t('common.nextMonth')}
        disabled={month >= maxMonth}
        onPress={() => onMonthChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

type CalendarProps = SelectorProps & {
  selectedDate?: string | null;
  onSelect: (date: string) => void;
  isDisabled?: (date: string) => boolean;
  /** A dot under the day. Its label is the text equivalent. */
  getMark?: (date: string) => { tone: Tone; label: string } | undefined;
};

export function MonthCalendar({
  selectedDate,
  onSelect,
  isDisabled,
  getMark,
  ...selector
}: CalendarProps): ReactElement {
  const formatter = useFormatter();
  const palette = usePalette();
  const today = formatter.getToday();

  function renderDay(date: string): ReactElement {
    if (getMonthOf(date) !== selector.month) return <View key={date} className="flex-1" />;
    const isSelected = date === selectedDate;
    const mark = getMark?.(date);
    const markColor = mark && palette[isSelected ? 'onAccent' : toneColors[mark.tone].foreground];
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={[formatter.formatDate(date), mark?.label].filter(Boolean).join(', ')}
        disabled={isDisabled?.(date)}
        onPress={() => onSelect(date)}
        className={joinClasses(
          'min-h-12 flex-1 items-center justify-center rounded-control pt-1',
          isSelected ? 'bg-primary' : date === today && 'bg-primarySoft',
        )}
      >
        <Text
          tabular
          strong={isSelected || date === today}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(8))}
        </Text>
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: markColor }} />
      </Touchable>
    );
  }

  return (
    <View>
      <MonthSelector {...selector} />
      <View aria-hidden className="flex-row py-1">
        {listWeekDates(today).map((date) => (
          <Text key={date} variant="caption" className="flex-1 text-center" maxFontSizeMultiplier={1.4}>
            {formatter.formatWeekday(date)}
          </Text>
        ))}
      </View>
      {listMonthWeeks(selector.month).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
