import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, type IconName, Text, Row } from '@/components/ui';
import type { ComplaintSummary } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';
import { formatPlate } from '@/lib/utils/parking';

import { categoryAppearances, eventAppearances, isOpen } from './appearances';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ComplaintHeading({ complaint }: { complaint: ComplaintSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="-my-3">
      <Row
        {...categoryAppearances[complaint.category]}
        title={complaint.location}
        subtitle={`${t(`complaints.categories.${complaint.category}`)} · ${formatter.formatAge(complaint.createdAt)}`}
        trailing={
          <Badge tone={eventAppearances[complaint.status].tone} label={t(`complaints.statuses.${complaint.status}`)} />
        }
      />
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
        {plate !== undefined && <Fact icon="car-outline" text={formatPlate(plate)} />}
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
