import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import type { FacilitySession } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { joinClasses } from '@/lib/utils/class-names';
import { shiftDate } from '@/lib/utils/dates';
import { playHaptic } from '@/lib/utils/haptics';

type SelectorProps = { firstDate: string; allowsPast: boolean; onSelect: (date: string) => void };

export function WeekSelector({ firstDate, allowsPast, onSelect }: SelectorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="flex-row items-center justify-center">
      <IconButton
        plain
        icon="chevron-left"
        label={t('facilities.previousWeek')}
        disabled={!allowsPast && firstDate <= formatter.getToday()}
        onPress={() => onSelect(shiftDate(firstDate, -7))}
      />
      <Text strong variant="secondary" color="text" aria-live="polite" className="shrink text-center">
        {`${formatter.formatDate(firstDate, 'short')} – ${formatter.formatDate(shiftDate(firstDate, 6), 'short')}`}
      </Text>
      <IconButton
        plain
        icon="chevron-right"
        label={t('facilities.nextWeek')}
        onPress={() => onSelect(shiftDate(firstDate, 7))}
      />
    </View>
  );
}

type StripProps = {
  firstDate: string;
  selectedDate: string;
  sessions: FacilitySession[];
  onSelect: (date: string) => void;
};

/** Seven days. A day without sessions is muted, and a dot marks a day with the user's booking. */
export function WeekStrip({ firstDate, selectedDate, sessions, onSelect }: StripProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sessionDates = sessions.map((session) => formatter.getDateOf(session.startAt));

  function selectDate(date: string): void {
    playHaptic('selection');
    onSelect(date);
  }

  function renderDay(date: string): ReactElement {
    const daySessions = sessions.filter((_, index) => sessionDates[index] === date);
    const hasBooking = daySessions.some((session) => session.booking);
    const isSelected = date === selectedDate;
    const labels = [
      formatter.formatDate(date),
      t('facilities.sessionCount', { count: daySessions.length }),
      hasBooking && t('facilities.hasBooking'),
    ];
    const dayColor = daySessions.length > 0 ? 'text' : 'textSecondary';
    return (
      <Touchable
        key={date}
        role="tab"
        aria-selected={isSelected}
        aria-label={labels.filter(Boolean).join(', ')}
        onPress={() => selectDate(date)}
        className={joinClasses('flex-1 items-center rounded-card pb-1.5 pt-2.5', isSelected && 'bg-primary')}
      >
        <Text variant="caption" color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
          {formatter.formatWeekday(date)}
        </Text>
        <Text
          tabular
          strong={daySessions.length > 0}
          color={isSelected ? 'onAccent' : dayColor}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(8))}
        </Text>
        <View
          className={joinClasses('h-1.5 w-1.5 rounded-full', hasBooking && (isSelected ? 'bg-onAccent' : 'bg-primary'))}
        />
      </Touchable>
    );
  }

  return (
    <View role="tablist" className="-mx-1 flex-row">
      {Array.from({ length: 7 }, (_, index) => renderDay(shiftDate(firstDate, index)))}
    </View>
  );
}
