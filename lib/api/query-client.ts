import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { showBanner } from '@/lib/utils/banner';

import { ApiError, getErrorMessage } from './error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the data on the phone for offline reading. */
      persist?: boolean;
      /** Further topics that invalidate the query, besides the first element of its key. */
      topics?: string[] | 'all';
    };
    mutationMeta: { showsOwnError?: boolean };
  }
}

/** Increase it when a persisted response changes shape. */
const CACHE_VERSION = '2';
const CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.code === 'unreachable',
    },
    // The client refuses writes offline, so they are never paused and replayed.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: CACHE_MAX_AGE_MS } },
  },
  queryCache: new QueryCache({
    onError: (error) => {
      reloadProfileOnRefusal(error);
      if (error instanceof ApiError && error.status === 0) showBanner('warning', getErrorMessage(error));
    },
  }),
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      reloadProfileOnRefusal(error);
      if (!mutation.meta?.showsOwnError) showBanner('danger', getErrorMessage(error));
    },
  }),
});

/** Spread into the options of a query that must be readable offline. */
export const persistedQueryOptions = { gcTime: CACHE_MAX_AGE_MS, meta: { persist: true } } as const;

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'madang.cache', throttleTime: 500 }),
  buster: CACHE_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: {
    // A failed refetch keeps its earlier data, so the status is not a condition.
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export function invalidateTopics(topics: string[]): Promise<void> {
  const matchesTopic = ({ queryKey, meta }: Query): boolean =>
    topics.some((topic) => topic === queryKey[0] || meta?.topics === 'all' || meta?.topics?.includes(topic));
  return invalidateMatchingQueries(matchesTopic);
}

/** react-query lets a first fetch finish instead of restarting it. Its response can predate the change, so it is repeated. */
export async function invalidateMatchingQueries(predicate: (query: Query) => boolean): Promise<void> {
  const fetchingQueries = queryClient.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  const firstFetches = fetchingQueries.filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({
    predicate: (query) => firstFetches.includes(query) && query.state.status === 'success',
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}

/** A 403 means that the cached profile is outdated. The route guards react to the new one. */
function reloadProfileOnRefusal(error: unknown): void {
  if (error instanceof ApiError && error.status === 403) void queryClient.invalidateQueries({ queryKey: ['profile'] });
}
