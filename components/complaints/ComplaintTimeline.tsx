import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconChip, Text } from '@/components/ui';
import type { ComplaintEvent } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { joinClasses } from '@/lib/utils/class-names';

import { eventAppearances } from './appearances';

function TimelineEntry({ event, isLast }: { event: ComplaintEvent; isLast: boolean }): ReactElement {
  const { kind, note, byStaff, visitDate, createdAt } = event;
  const { t } = useTranslation();
  const formatter = useFormatter();
  // The note of an assignment is the assignee's name, and is empty when the assignee was cleared.
  const titleKey = kind === 'assigned' && note === '' ? 'unassigned' : kind;
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconChip {...eventAppearances[kind]} size={32} />
        {!isLast && <View className="my-1 w-0.5 flex-1 bg-border" />}
      </View>
      <View className={joinClasses('flex-1', !isLast && 'pb-4')}>
        <Text strong>
          {t(`complaints.events.${titleKey}`, { name: note, date: visitDate && formatter.formatDate(visitDate) })}
        </Text>
        <Text variant="caption">{`${t(byStaff ? 'complaints.byStaff' : 'complaints.byResident')} · ${formatter.formatDateTime(createdAt)}`}</Text>
        {kind !== 'assigned' && note !== '' && (
          <View
            className={joinClasses('mt-2 rounded-control px-3 py-2', byStaff ? 'bg-primarySoft' : 'bg-surfaceMuted')}
          >
            <Text selectable>{note}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

/** Newest first, so that a new reply or change appears without scrolling past the history. */
export function ComplaintTimeline({ events }: { events: ComplaintEvent[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('complaints.timeline')}>
      <View>
        {[...events].reverse().map((event, index) => (
          <TimelineEntry key={event.id} event={event} isLast={index === events.length - 1} />
        ))}
      </View>
    </Card>
  );
}
