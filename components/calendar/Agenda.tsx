import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, Text } from '@/components/ui';
import type { CalendarEntry } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { CalendarEntryRow } from './CalendarEntryRow';

export function DayEntries({ entries }: { entries: CalendarEntry[] }): ReactElement {
  return (
    <RowGroup>
      {entries.map((entry) => (
        <CalendarEntryRow key={entry.kind + entry.id} entry={entry} />
      ))}
    </RowGroup>
  );
}

/** Entries in date order, under a heading for each day. */
export function Agenda({ entries }: { entries: CalendarEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const dates = [...new Set(entries.map(({ date }) => date))];

  return (
    <>
      {dates.map((date) => (
        <View key={date} className="gap-1.5">
          <Text strong role="heading" variant="secondary" color={date === today ? 'primary' : 'textSecondary'}>
            {date === today ? `${t('common.today')} · ${formatter.formatDate(date)}` : formatter.formatDate(date)}
          </Text>
          <DayEntries entries={entries.filter((entry) => entry.date === date)} />
        </View>
      ))}
    </>
  );
}
