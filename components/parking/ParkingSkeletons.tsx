import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonRows } from '@/components/ui';

function PlateLine(): ReactElement {
  return (
    <View className="flex-row items-center justify-between">
      <Skeleton className="h-8 w-32" />
      <Skeleton className="h-6 w-14" />
    </View>
  );
}

export function VehiclesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Card>
        <Skeleton className="h-5 w-28" />
        <PlateLine />
        <PlateLine />
        <View className="flex-row gap-8 pt-3">
          <Skeleton className="h-10 flex-1" />
          <Skeleton className="h-10 flex-1" />
        </View>
      </Card>
    </View>
  );
}

/** Cards that start with a plate: passes and claims. */
export function PlateCardsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <PlateLine />
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-3.5 w-2/5" />
        </Card>
      ))}
    </View>
  );
}

export function PassSkeleton(): ReactElement {
  return (
    <>
      <Card flush className="items-center gap-3 py-6">
        <Skeleton className="h-14 w-52" />
        <Skeleton className="h-4 w-20" />
        <Skeleton className="h-6 w-14" />
      </Card>
      <SkeletonRows hasIcon={false} />
    </>
  );
}
