import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRelation } from '@/components/members/relation';
import { UserAvatar } from '@/components/profile/UserAvatar';
import { Icon, Row, useDialogs } from '@/components/ui';
import { type HouseholdMember, MemberRelation } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCancelMoveOut } from '@/lib/hooks/use-households';
import { useConfirmRelation } from '@/lib/hooks/use-members';
import { dialNumber } from '@/lib/utils/dialer';
import { formatPhone } from '@/lib/utils/phone';

/** `moveOutDate` is the household's. The row shows only an end that is the member's own. */
export function HouseholdMemberRow({
  member,
  moveOutDate,
}: {
  member: HouseholdMember;
  moveOutDate?: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions } = useDialogs();
  const { id, name, phone = '' } = member;
  const confirmRelation = useConfirmRelation(id);
  const cancelMoveOut = useCancelMoveOut({ kind: 'member', id });
  const endDate = member.endsAt && formatter.getDateOf(member.endsAt);
  const ownEndDate = endDate === moveOutDate ? undefined : endDate;

  function showMemberActions(): void {
    showActions({
      title: name,
      actions: [
        {
          label: t('households.call'),
          description: phone,
          icon: 'phone-outline',
          onPress: () => dialNumber(phone),
        },
        ...Object.values(MemberRelation).map((relation) => ({
          label: t('households.setRelation', { relation: t(`members.relations.${relation}`) }),
          icon: 'account-check-outline' as const,
          isSelected: member.relationConfirmed && relation === member.relation,
          onPress: () => confirmRelation.mutate(relation),
        })),
        ownEndDate
          ? { label: t('households.cancelMoveOut'), icon: 'undo', onPress: cancelMoveOut.mutate }
          : {
              label: t('households.memberMoveOut'),
              icon: 'exit-to-app',
              destructive: true,
              onPress: () =>
                router.push({
                  pathname: '/manager/households/move-out',
                  params: { kind: 'member', id, subject: name },
                }),
            },
      ],
    });
  }

  const endText = ownEndDate ? `\n${t('members.endsOn', { date: formatter.formatDate(ownEndDate) })}` : '';
  return (
    <Row
      leading={<UserAvatar name={name} photoUrl={member.photoUrl} />}
      title={name}
      subtitle={`${formatRelation(t, member)} · ${formatPhone(phone)}${endText}`}
      trailing={<Icon name="dots-horizontal" color="textSecondary" />}
      onPress={showMemberActions}
    />
  );
}
