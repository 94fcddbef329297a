import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRelation } from '@/components/members/relation';
import { UserAvatar } from '@/components/profile/UserAvatar';
import { Badge, Callout, Card, Row, RowGroup, Section, StateCard, StatStrip, Text } from '@/components/ui';
import { formatArea } from '@/components/units/measurements';
import type { OwnHousehold, ProfileMembership } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getMonthOf } from '@/lib/utils/dates';

import { MoveInCallout } from './MoveInCallout';

export function HouseholdDetails({
  area,
  household,
  membership,
}: OwnHousehold & { membership: ProfileMembership }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { moveInDate, members } = household;
  const endsAt = members.find(({ id }) => id === membership.id)?.endsAt;
  return (
    <>
      <Card flush>
        <View className="p-4">
          <Text variant="secondary">{membership.complex.name}</Text>
          <Text variant="figure">{membership.unit && formatter.formatUnit(membership.unit)}</Text>
        </View>
        <StatStrip
          stats={[
            { label: t('households.moveIn'), value: moveInDate ? formatter.formatMonth(getMonthOf(moveInDate)) : '—' },
            { label: t('units.area'), value: area === undefined ? '—' : formatArea(area) },
          ]}
        />
      </Card>
      <MoveInCallout />
      {endsAt && (
        <Callout
          tone="warning"
          icon="truck-outline"
          message={t('members.endsOn', { date: formatter.formatDate(formatter.getDateOf(endsAt)) })}
        />
      )}
      {!moveInDate && (
        <StateCard
          icon="calendar-question"
          tone="info"
          title={t('my.household.moveInTitle')}
          message={t('my.household.moveInMessage')}
          action={{ label: t('my.household.moveInAction'), onPress: () => router.push('/account/move-in') }}
        />
      )}
      <Section title={t('my.household.members')}>
        <RowGroup>
          {members.map((member) => (
            <Row
              key={member.id}
              leading={<UserAvatar name={member.name} photoUrl={member.photoUrl} />}
              title={member.name}
              subtitle={formatRelation(t, member)}
              trailing={member.id === membership.id && <Badge label={t('my.household.me')} />}
            />
          ))}
        </RowGroup>
        <Text variant="caption">{t('my.household.membersHint')}</Text>
      </Section>
    </>
  );
}
