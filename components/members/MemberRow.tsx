import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { formatPhone } from '@/lib/utils/phone';

import { formatRelation } from './relation';

/** A decided membership. It opens the member's unit. */
export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatDay = (instant: string): string => formatter.formatDay(formatter.getDateOf(instant));

  function describeStatus(): string | undefined {
    const { status, startsAt, endsAt } = member;
    if (status === 'rejected') return member.rejectionReason;
    if (status === 'left') return endsAt && `${t('members.statuses.left')} · ${formatDay(endsAt)}`;
    if (endsAt) return t('members.endsOn', { date: formatDay(endsAt) });
    if (startsAt && formatter.getDateOf(startsAt) > formatter.getToday())
      return t('members.startsOn', { date: formatDay(startsAt) });
    return undefined;
  }

  const phone = formatPhone(member.phone);
  const contact = member.status === 'verified' ? `${formatRelation(t, member)} · ${phone}` : phone;
  return (
    <Row
      leading={<Avatar name={member.name} />}
      title={`${formatter.formatUnit(member.unit)} ${member.name}`}
      subtitle={[contact, describeStatus()].filter(Boolean).join('\n')}
      onPress={() => router.push(`/manager/units/${member.unitId}`)}
    />
  );
}
