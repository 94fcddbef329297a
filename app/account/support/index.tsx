import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, ListScreen, SkeletonCards, Text } from '@/components/ui';
import { useSupportTickets } from '@/lib/hooks/use-account';
import { useFormatter } from '@/lib/hooks/use-formatter';

export default function SupportRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListScreen
      layout="cards"
      title={t('my.support.title')}
      subtitle={t('my.support.subtitle')}
      footer={<Button label={t('my.support.write')} onPress={() => router.push('/account/support/new')} />}
      skeleton={<SkeletonCards count={2} />}
      query={useSupportTickets()}
      renderItem={({ text, mailed, createdAt }) => (
        <Card>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Badge tone={mailed ? 'success' : 'info'} label={t(mailed ? 'my.support.mailed' : 'my.support.stored')} />
            <Text variant="caption">{formatter.formatDateTime(createdAt)}</Text>
          </View>
          <Text selectable>{text}</Text>
        </Card>
      )}
      empty={{ icon: 'lifebuoy', title: t('my.support.emptyTitle'), message: t('my.support.emptyMessage') }}
    />
  );
}
