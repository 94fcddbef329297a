import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, IconChip, type IconName, Text } from '@/components/ui';
import type { ComplaintSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

import { categoryAppearances, eventAppearances, isOpen } from './appearances';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption">{text}</Text>
    </View>
  );
}

export function ComplaintHeading({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="flex-row items-center gap-3">
      <IconChip {...categoryAppearances[complaint.category]} />
      <View className="flex-1">
        <Text strong>{complaint.location}</Text>
        <Text variant="caption">{`${t(`complaints.categories.${complaint.category}`)} · ${formatter.formatAge(complaint.createdAt)}`}</Text>
      </View>
      <Badge tone={eventAppearances[complaint.status].tone} label={t(`complaints.statuses.${complaint.status}`)} />
    </View>
  );
}

export function ComplaintCard({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { id, unit, plate, assignee, visitDate, createdAt } = complaint;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isManager = useProfile().access === 'manager';
  const waitingDayCount = differenceInDays(new Date(), createdAt);
  return (
    <Card onPress={() => router.push(`/complaints/${id}`)}>
      <ComplaintHeading complaint={complaint} />
      <Text numberOfLines={2}>{complaint.text}</Text>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {isManager && unit && <Fact icon="home-outline" text={formatter.formatUnit(unit)} />}
        {plate !== undefined && <Fact icon="car-outline" text={plate} />}
        <Fact icon="account-outline" text={assignee?.name ?? t('complaints.unassigned')} />
        {isOpen(complaint) && visitDate && (
          <Fact
            icon="calendar-check-outline"
            text={t('complaints.visitOn', { date: formatter.formatDate(visitDate) })}
          />
        )}
        {isManager && isOpen(complaint) && waitingDayCount > 0 && (
          <Fact icon="clock-outline" text={t('complaints.waitingDays', { count: waitingDayCount })} />
        )}
      </View>
    </Card>
  );
}
