import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/lib/api/error';

import { SkeletonRows } from './Skeleton';
import { StateCard, type StateCardProps } from './StateCard';

export type QueryLike<Data> = {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
};

type Props<Data> = {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  /** Shown when the data is an empty array. */
  empty?: StateCardProps;
  children: (data: Data) => ReactNode;
};

/** Renders the loading, offline, error and empty states of a query. Cached data wins over a failed refetch. */
export function QueryState<Data>({ query, skeleton = <SkeletonRows />, empty, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error, fetchStatus } = query;
  if (hasErrorCode(error, 'not_found')) {
    return (
      <StateCard
        icon="file-hidden"
        tone="neutral"
        title={t('common.errors.not_found')}
        message={t('common.notFoundHint')}
      />
    );
  }
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? <StateCard {...empty} /> : children(data);
  }
  if (fetchStatus === 'paused') {
    return (
      <StateCard icon="wifi-off" tone="warning" title={t('common.offlineTitle')} message={t('common.offlineHint')} />
    );
  }
  if (error && fetchStatus === 'idle') {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <StateCard
        icon="cloud-alert-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  return skeleton;
}
