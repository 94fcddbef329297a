import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonRows } from '@/components/ui';

const BAR_CLASSES = ['h-16', 'h-24', 'h-20', 'h-14', 'h-16', 'h-20'];

/** A card with a total, above rows. */
export function FeeSkeleton({ hasChart }: { hasChart?: boolean }): ReactElement {
  return (
    <>
      <Card>
        <Skeleton className="h-4 w-24" />
        <Skeleton className="h-9 w-44" />
        {hasChart ? (
          <View className="flex-row items-end justify-around pt-6">
            {BAR_CLASSES.map((heightClass, index) => (
              <Skeleton key={index} className={`w-8 ${heightClass}`} />
            ))}
          </View>
        ) : (
          <Skeleton className="h-4 w-56" />
        )}
      </Card>
      <SkeletonRows hasIcon={false} />
    </>
  );
}
