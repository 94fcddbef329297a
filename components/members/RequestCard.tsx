import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, Callout, Card, Row, useDialogs } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveMember, useRejectMember } from '@/lib/hooks/use-members';
import { getMonthOf } from '@/lib/utils/dates';

/** Who asks for which unit, what they declared, and who already lives there. */
export function RequestSummary({ member, onPress }: { member: Member; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { occupantNames, declaredMoveInDate } = member;
  const dayCount = differenceInDays(new Date(), member.createdAt);
  return (
    <View className="gap-3 pb-4">
      <View>
        <Row
          leading={<Avatar name={member.name} />}
          title={formatter.formatUnit(member.unit)}
          subtitle={`${member.name} · ${member.phone}`}
          value={dayCount > 0 ? t('members.daysAgo', { count: dayCount }) : formatter.formatAge(member.createdAt)}
          onPress={onPress}
        />
        <View className="flex-row flex-wrap gap-2">
          <Badge tone="info" label={t(`members.relations.${member.relation}`)} />
          {declaredMoveInDate && (
            <Badge
              tone="neutral"
              label={t('members.declaredMoveIn', { month: formatter.formatMonth(getMonthOf(declaredMoveInDate)) })}
            />
          )}
        </View>
      </View>
      {member.unitOccupied && (
        <Callout
          tone="warning"
          icon="home-account"
          message={
            occupantNames.length > 0
              ? t('members.occupants', { names: occupantNames.join(', ') })
              : t('members.previousOccupants')
          }
        />
      )}
    </View>
  );
}

export function RequestCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { promptText } = useDialogs();
  const approve = useApproveMember(member.id);
  const reject = useRejectMember(member.id);
  const openRequest = (): void => router.push(`/manager/members/${member.id}`);

  function promptRejection(): void {
    void promptText({
      title: t('members.rejectTitle', { name: member.name }),
      message: t('members.rejectMessage'),
      inputLabel: t('members.reason'),
      maxLength: 300,
      confirmLabel: t('members.reject'),
      destructive: true,
      onSubmit: reject.mutateAsync,
    });
  }

  return (
    <Card flush className="px-4">
      <RequestSummary member={member} onPress={openRequest} />
      <View className="flex-row gap-2 pb-4">
        <Button variant="neutral" label={t('members.reject')} onPress={promptRejection} className="flex-1" />
        <Button
          variant="soft"
          label={t('members.approve')}
          loading={approve.isPending}
          onPress={member.unitOccupied ? openRequest : () => approve.mutate({})}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
