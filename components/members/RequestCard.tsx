import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, Callout, Card, Row } from '@/components/ui';
import type { Member } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useApproveMember } from '@/lib/hooks/use-members';
import { getMonthOf } from '@/lib/utils/dates';
import { formatPhone } from '@/lib/utils/phone';

import { RejectionButton } from './RejectionButton';

/** Who asks for which unit, what they declared, and who already lives there. */
export function RequestSummary({ member, onPress }: { member: Member; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { occupantNames, declaredMoveInDate } = member;
  const isMoveInPlanned = declaredMoveInDate !== undefined && declaredMoveInDate > formatter.getToday();
  const dayCount = differenceInDays(new Date(), member.createdAt);
  return (
    <View className="gap-3 pb-4">
      <View>
        <Row
          leading={<Avatar name={member.name} />}
          title={formatter.formatUnit(member.unit)}
          subtitle={`${member.name} · ${formatPhone(member.phone)}`}
          value={dayCount > 0 ? t('members.daysAgo', { count: dayCount }) : formatter.formatAge(member.createdAt)}
          onPress={onPress}
        />
        <View className="flex-row flex-wrap gap-2">
          <Badge tone="info" label={t(`members.relations.${member.relation}`)} />
          {declaredMoveInDate && (
            <Badge
              tone={isMoveInPlanned ? 'warning' : 'neutral'}
              label={t(isMoveInPlanned ? 'members.plannedMoveIn' : 'members.declaredMoveIn', {
                month: formatter.formatMonth(getMonthOf(declaredMoveInDate)),
              })}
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
  const approve = useApproveMember(member.id);
  const openRequest = (): void => router.push(`/manager/members/${member.id}`);

  return (
    <Card flush className="px-4">
      <RequestSummary member={member} onPress={openRequest} />
      <View className="flex-row gap-2 pb-4">
        <RejectionButton member={member} className="flex-1" />
        <Button
          variant="soft"
          label={t('members.approve')}
          loading={approve.isPending}
          onPress={member.needsHouseholdChoice ? openRequest : () => approve.mutate({})}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
