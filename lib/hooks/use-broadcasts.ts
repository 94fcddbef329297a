import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createBroadcast,
  createBroadcastPreview,
  deleteBroadcast,
  getBroadcast,
  listBroadcasts,
  retryBroadcast,
} from '@/lib/api/generated/broadcasts';
import type { Broadcast, BroadcastInput, BroadcastPreview } from '@/lib/api/generated/madang.schemas';
import { persistedQueryOptions } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** A neural voice can take much longer than an ordinary request. The server gives up after 30 s. */
const PREVIEW_TIMEOUT_MS = 35_000;

export function useBroadcasts(): PagedQuery<Broadcast> {
  return usePagedQuery({ queryKey: ['broadcasts'], fetchPage: (cursor) => listBroadcasts({ cursor }), persist: true });
}

export function useBroadcast(id: string): UseQueryResult<Broadcast> {
  return useQuery({ queryKey: ['broadcasts', id], queryFn: () => getBroadcast(id), ...persistedQueryOptions });
}

export function useBroadcastPreview(): ApiMutation<BroadcastPreview, string> {
  return useApiMutation({
    mutationFn: (text: string) => createBroadcastPreview({ text }, { timeout: PREVIEW_TIMEOUT_MS }),
  });
}

export function useCreateBroadcast(): ApiMutation<Broadcast, BroadcastInput> {
  return useApiMutation({ mutationFn: (input: BroadcastInput) => createBroadcast(input), invalidates: ['broadcasts'] });
}

export function useRetryBroadcast(): ApiMutation<Broadcast, string> {
  return useApiMutation({ mutationFn: retryBroadcast, invalidates: ['broadcasts'] });
}

export function useDeleteBroadcast(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteBroadcast,
    invalidates: ['broadcasts'],
    successMessage: t('common.deleted'),
  });
}
