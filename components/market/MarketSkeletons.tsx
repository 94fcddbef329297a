import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup, Skeleton, SkeletonGroup } from '@/components/ui';

export function ListingRowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <RowGroup>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} className="flex-row items-center gap-3.5 py-3.5">
            <Skeleton className="h-[88px] w-[88px] rounded-control" />
            <View className="flex-1 gap-3">
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
              <Skeleton className="h-4 w-1/3" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

export function ListingSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="aspect-[4/3] w-full rounded-control" />
      <Card>
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-7 w-2/5" />
        <Skeleton className="h-3.5 w-full" />
      </Card>
    </SkeletonGroup>
  );
}

export function MessagesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton className="h-12 w-3/5 rounded-card" />
      <Skeleton className="h-12 w-1/2 self-end rounded-card" />
      <Skeleton className="h-12 w-2/5 rounded-card" />
    </SkeletonGroup>
  );
}
