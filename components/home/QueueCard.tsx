import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconChip, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import type { WorkQueue } from '@/lib/api/generated/madang.schemas';
import type { QueueTile } from '@/lib/features/types';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useLargeText } from '@/lib/hooks/use-large-text';

function useTileClasses(): string {
  return useLargeText() ? 'w-full' : 'grow basis-[45%]';
}

export function QueueSkeleton({ count }: { count: number }): ReactElement {
  const tileClasses = useTileClasses();
  return (
    <SkeletonGroup>
      <View className="flex-row flex-wrap gap-3">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} className={tileClasses}>
            <Skeleton className="h-9 w-9" />
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3.5 w-4/5" />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function QueueCard({ tile, queue }: { tile: QueueTile; queue?: WorkQueue }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const count = queue?.count ?? 0;
  const waitingText = queue?.oldestAt
    ? t('home.oldestItem', { age: formatter.formatAge(queue.oldestAt) })
    : t('home.queueWaiting');
  return (
    <Card onPress={() => router.push(tile.href)} className={useTileClasses()}>
      <View className="flex-row items-center justify-between">
        <IconChip icon={tile.icon} tone={tile.tone} size={36} />
        <Text tabular variant="title" color={count > 0 ? 'text' : 'textSecondary'}>
          {formatter.formatNumber(count)}
        </Text>
      </View>
      <View>
        <Text strong>{t(tile.label)}</Text>
        <Text variant="caption">{count > 0 ? waitingText : t('home.queueEmpty')}</Text>
      </View>
    </Card>
  );
}
