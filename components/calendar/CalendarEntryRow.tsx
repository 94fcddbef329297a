import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui';
import type { CalendarEntry } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { entryStyles } from './entry-styles';

export function CalendarEntryRow({ entry }: { entry: CalendarEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, startAt, block, link } = entry;
  const kindName = t(`calendar.kinds.${kind}`);
  // For staff, the title of a move's reservation is its building.
  const isBuilding = entry.title !== '' && (kind === 'elevator' || kind === 'ladderTruck');
  const title = isBuilding ? formatter.formatBuilding(entry.title) : entry.title;
  const details = [title && kindName, startAt && formatter.formatTime(startAt), block && t(`calendar.blocks.${block}`)];

  return (
    <Row
      {...entryStyles[kind]}
      title={title || kindName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={link ? () => router.push(link) : undefined}
    />
  );
}
