import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarEntryRow, entryStyles } from '@/components/calendar/CalendarEntryRow';
import { Card, MonthCalendar, QueryState, RowGroup, Screen, Section } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCalendar } from '@/lib/hooks/use-home';
import { getMonthOf } from '@/lib/utils/dates';

export default function CalendarRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [month, setMonth] = useState(getMonthOf(formatter.getToday()));
  const [chosenDate, setChosenDate] = useState<string>();
  const query = useCalendar(month);
  const selectedDate = chosenDate?.startsWith(month) ? chosenDate : undefined;
  const visibleEntries = query.data?.filter((entry) => !selectedDate || entry.date === selectedDate);
  return (
    <Screen title={t('calendar.title')} subtitle={t('calendar.subtitle')} onRefresh={query.refetch}>
      <Card flush className="p-2">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          selectedDate={selectedDate}
          onSelect={setChosenDate}
          getMark={(date) => {
            const entry = query.data?.find((candidate) => candidate.date === date);
            return entry && { tone: entryStyles[entry.kind].tone, label: t('calendar.hasEntries') };
          }}
        />
      </Card>
      <Section
        title={
          selectedDate
            ? formatter.formatDate(selectedDate)
            : t('calendar.monthEntries', { month: formatter.formatMonth(month, 'monthName') })
        }
        action={selectedDate ? { label: t('calendar.wholeMonth'), onPress: () => setChosenDate(undefined) } : undefined}
      >
        <QueryState
          query={{ ...query, data: visibleEntries }}
          empty={{ icon: 'calendar-blank-outline', tone: 'neutral', title: t('calendar.empty') }}
        >
          {(entries) => (
            <RowGroup>
              {entries.map((entry) => (
                <CalendarEntryRow key={entry.kind + entry.id} entry={entry} />
              ))}
            </RowGroup>
          )}
        </QueryState>
      </Section>
    </Screen>
  );
}
