import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';

export function PostSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-1/4" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-4 w-20" />
        </Card>
      ))}
    </View>
  );
}
