import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Agenda, DayEntries } from '@/components/calendar/Agenda';
import { entryStyles } from '@/components/calendar/entry-styles';
import { Card, MonthCalendar, QueryState, Screen, Section } from '@/components/ui';
import { useCalendar } from '@/lib/hooks/use-calendar';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { getMonthOf } from '@/lib/utils/dates';

export default function CalendarRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isStaff = ['guard', 'manager'].includes(useProfile().access);
  const today = formatter.getToday();
  const [month, setMonth] = useState(getMonthOf(today));
  // The list starts at today in the current month, until a day or the whole month is chosen.
  const [range, setRange] = useState<'upcoming' | 'month' | { date: string }>('upcoming');
  const query = useCalendar(month);
  const selectedDate = typeof range === 'object' ? range.date : undefined;
  const isUpcoming = range === 'upcoming' && month === getMonthOf(today);
  const listedEntries = query.data?.filter(({ date }) =>
    selectedDate ? date === selectedDate : !isUpcoming || date >= today,
  );
  const monthTitle = t(isUpcoming ? 'calendar.upcoming' : 'calendar.monthEntries', {
    month: formatter.formatMonth(month, 'monthName'),
  });
  const showMonth = { label: t('calendar.wholeMonth'), onPress: () => setRange('month') };

  function changeMonth(next: string): void {
    setMonth(next);
    setRange('upcoming');
  }

  return (
    <Screen
      title={t('calendar.title')}
      subtitle={t(isStaff ? 'calendar.consoleDescription' : 'calendar.subtitle')}
      onRefresh={query.refetch}
    >
      <Card flush className="p-2">
        <MonthCalendar
          month={month}
          onMonthChange={changeMonth}
          selectedDate={selectedDate}
          onSelect={(date) => setRange({ date })}
          getMark={(date) => {
            const entry = query.data?.find((candidate) => candidate.date === date);
            return entry && { tone: entryStyles[entry.kind].tone, label: t('calendar.hasEntries') };
          }}
        />
      </Card>
      <Section
        title={selectedDate ? formatter.formatDate(selectedDate) : monthTitle}
        action={selectedDate || isUpcoming ? showMonth : undefined}
      >
        <QueryState
          query={{ ...query, data: listedEntries }}
          empty={{
            icon: 'calendar-blank-outline',
            tone: 'neutral',
            title: t('calendar.empty'),
            message: t('calendar.emptyMessage'),
          }}
        >
          {(entries) => (selectedDate ? <DayEntries entries={entries} /> : <Agenda entries={entries} />)}
        </QueryState>
      </Section>
    </Screen>
  );
}
