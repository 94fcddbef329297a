import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Row } from '@/components/ui';
import type { CalendarEntry } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import type { Tone } from '@/lib/theme';

export const entryStyles: Record<CalendarEntry['kind'], { icon: IconName; tone: Tone }> = {
  notice: { icon: 'bullhorn-outline', tone: 'primary' },
  booking: { icon: 'dumbbell', tone: 'info' },
  move: { icon: 'truck-outline', tone: 'info' },
  inspection: { icon: 'clipboard-check-outline', tone: 'info' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'neutral' },
  ladderTruck: { icon: 'ladder', tone: 'neutral' },
  feeDue: { icon: 'receipt-text-outline', tone: 'warning' },
};

export function CalendarEntryRow({ entry }: { entry: CalendarEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, title, date, startAt, block, link } = entry;
  // For staff, the title of a move's reservation is its building.
  const building = kind === 'elevator' || kind === 'ladderTruck' ? title : '';
  const details = [
    building && formatter.formatBuilding(building),
    formatter.formatDate(date),
    startAt && formatter.formatTime(startAt),
    block && t(`calendar.blocks.${block}`),
  ];
  return (
    <Row
      {...entryStyles[kind]}
      title={(!building && title) || t(`calendar.kinds.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={link ? () => router.push(link) : undefined}
    />
  );
}
