import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function FacilitiesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1].map((index) => (
        <Card flush key={index}>
          <Skeleton className="h-36 rounded-none" />
          <View className="gap-2 p-4">
            <Skeleton className="h-4 w-1/3" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function SessionsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-4 w-1/3" />
            <Skeleton className="h-6 w-20 rounded-full" />
          </View>
          <Skeleton className="my-1 h-2 w-full" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
