import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

/** For a list with the `cards` layout. */
export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-2/3" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** For a card of running text. */
export function SkeletonText(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-11/12" />
        <Skeleton className="h-4 w-full" />
        <Skeleton className="h-4 w-3/5" />
      </Card>
    </SkeletonGroup>
  );
}

/** For a form that waits for the record that it edits. */
export function SkeletonForm({ fieldCount = 4 }: { fieldCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        {Array.from({ length: fieldCount }, (_, index) => (
          <View key={index} className="gap-2">
            <Skeleton className="h-3.5 w-1/4" />
            <Skeleton className="h-[50px] w-full" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
