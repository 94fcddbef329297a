import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components/ui';
import type { AccessLogEntry } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

import { accessMethodIcons } from './door-labels';

/** `showsMember` adds who made the attempt, for the manager's log. */
export function AccessLogRow({ entry, showsMember }: { entry: AccessLogEntry; showsMember?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOpened = entry.result === 'opened';
  const attempt = `${formatter.formatDateTime(entry.at)} · ${t(`doors.methods.${entry.method}`)}`;
  const member = [
    entry.unit ? formatter.formatUnit(entry.unit) : t('doors.log.staff'),
    entry.memberName ?? t('doors.log.deletedMember'),
  ].join(' ');
  return (
    <Row
      icon={accessMethodIcons[entry.method]}
      tone={isOpened ? 'primary' : 'danger'}
      title={entry.doorName}
      subtitle={showsMember ? `${member}\n${attempt}` : attempt}
      trailing={<Badge label={t(`doors.results.${entry.result}`)} tone={isOpened ? 'success' : 'danger'} />}
    />
  );
}
