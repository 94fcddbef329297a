import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/ui';

export function PostSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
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
    </SkeletonGroup>
  );
}
