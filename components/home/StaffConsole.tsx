import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InboxButton } from '@/components/notifications/InboxButton';
import { SetupChecklist } from '@/components/office/SetupChecklist';
import { Card, Icon, QueryState, Row, RowGroup, Screen, Section, Text } from '@/components/ui';
import { features } from '@/lib/features';
import type { ConsoleRow } from '@/lib/features/types';
import { useHome } from '@/lib/hooks/use-home';
import { useProfile } from '@/lib/hooks/use-profile';

import { QueueCard, QueueSkeleton } from './QueueCard';

const groups: ConsoleRow['group'][] = ['daily', 'announce', 'residents', 'setup'];

export function StaffConsole(): ReactElement {
  const { t } = useTranslation();
  const { membership, access } = useProfile();
  const home = useHome();
  const tiles = features.flatMap((feature) => feature.queueTiles ?? []).filter((tile) => tile.access.includes(access));
  const rows = features.flatMap((feature) => feature.consoleRows ?? []).filter((row) => row.access.includes(access));
  return (
    <Screen
      kind="tab"
      title={t(access === 'guard' ? 'home.guardTitle' : 'home.managerTitle')}
      subtitle={membership?.complex.name}
      actions={<InboxButton />}
      onRefresh={home.refetch}
    >
      <Card
        flush
        onPress={() => router.push('/plate-check')}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-2"
      >
        <Icon name="car-search-outline" color="primary" />
        <Text color="textSecondary" className="flex-1">
          {t('home.plateSearch')}
        </Text>
      </Card>
      <SetupChecklist />
      <QueryState query={home} skeleton={<QueueSkeleton count={tiles.length} />}>
        {({ queues }) => (
          <View className="flex-row flex-wrap gap-3">
            {tiles.map((tile) => (
              <QueueCard key={tile.name} tile={tile} queue={queues.find(({ name }) => name === tile.name)} />
            ))}
          </View>
        )}
      </QueryState>
      {groups
        .filter((group) => rows.some((row) => row.group === group))
        .map((group) => (
          <Section key={group} title={t(`home.consoleGroups.${group}`)}>
            <RowGroup>
              {rows
                .filter((row) => row.group === group)
                .map(({ href, label, description, icon, tone }) => (
                  <Row
                    key={href}
                    icon={icon}
                    tone={tone}
                    title={t(label)}
                    subtitle={t(description)}
                    onPress={() => router.push(href)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
    </Screen>
  );
}
