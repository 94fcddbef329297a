import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClasses } from '@/lib/utils/class-names';

import { RowGroup } from './Card';

export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={joinClasses('bg-skeleton', !className.includes('rounded') && 'rounded-lg', className)} />;
}

/** Announces its placeholders as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {children}
    </View>
  );
}

export function SkeletonRows({ count = 4, hasIcon = true }: { count?: number; hasIcon?: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3.5">
            {hasIcon && <Skeleton className="h-10 w-10" />}
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
            </View>
            <Skeleton className="h-5 w-12" />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}
