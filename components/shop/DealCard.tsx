import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/media';
import { Badge, Card, Icon, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import type { Deal } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

const PHOTO_CLASSES = 'aspect-[2/1] w-full';

function EndBadge({ endDate }: { endDate: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (endDate < formatter.getToday()) return <Badge tone="neutral" label={t('shop.ended')} />;
  if (endDate === formatter.getToday()) return <Badge tone="danger" label={t('shop.lastDay')} />;
  return <Badge tone="neutral" label={t('shop.until', { date: formatter.formatDate(endDate, 'short') })} />;
}

export function DealPhoto({ deal: { photoUrl, kind } }: { deal: Deal }): ReactElement {
  if (photoUrl) return <MediaImage url={photoUrl} className={PHOTO_CLASSES} />;
  return (
    <View className="h-24 items-center justify-center bg-primarySoft">
      <Icon name={kind === 'travel' ? 'bag-suitcase-outline' : 'shopping-outline'} size={36} color="primary" />
    </View>
  );
}

export function DealPrice({ deal, variant }: { deal: Deal; variant: 'section' | 'title' }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {deal.discountPercent > 0 && (
        <Text tabular variant={variant} color="danger">
          {t('shop.discount', { percent: deal.discountPercent })}
        </Text>
      )}
      <Text tabular variant={variant} className="grow">
        {formatter.formatAmount(deal.price)}
      </Text>
      <EndBadge endDate={deal.endDate} />
    </View>
  );
}

export function DealCard({ deal, onPress }: { deal: Deal; onPress: () => void }): ReactElement {
  return (
    <Card flush onPress={onPress}>
      <DealPhoto deal={deal} />
      <View className="gap-1 p-4">
        <Text strong>{deal.title}</Text>
        <DealPrice deal={deal} variant="section" />
      </View>
    </Card>
  );
}

export function DealSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton className={PHOTO_CLASSES} />
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-5 w-2/5" />
      </Card>
    </SkeletonGroup>
  );
}
