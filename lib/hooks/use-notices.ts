import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  Notice,
  NoticeInput,
  NoticeReadCounts,
  NoticeSummary,
  NoticeUnreadBuilding,
} from '@/lib/api/generated/madang.schemas';
import {
  createNotice,
  deleteNotice,
  getNotice,
  getNoticeReadCounts,
  listNotices,
  listNoticeUnreadHouseholds,
  markNoticeRead,
  updateNotice,
} from '@/lib/api/generated/notices';
import { persistedQueryOptions } from '@/lib/api/query-client';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useNotices(search = ''): PagedQuery<NoticeSummary> {
  return usePagedQuery({
    queryKey: ['notices', search],
    fetchPage: (cursor) => listNotices({ search: search || undefined, cursor }),
    persist: search === '',
  });
}

export function useNotice(id: string): UseQueryResult<Notice> {
  return useQuery({ queryKey: ['notice', id], queryFn: () => getNotice(id), ...persistedQueryOptions });
}

export function useNoticeReadCounts(id: string, enabled: boolean): UseQueryResult<NoticeReadCounts> {
  return useQuery({
    queryKey: ['notice', id, 'read-counts'],
    queryFn: () => getNoticeReadCounts(id),
    staleTime: 0,
    enabled,
  });
}

export function useNoticeUnreadBuildings(id: string): UseQueryResult<NoticeUnreadBuilding[]> {
  return useQuery({
    queryKey: ['notice', id, 'unread-households'],
    queryFn: async () => (await listNoticeUnreadHouseholds(id)).items,
    staleTime: 0,
  });
}

export function useMarkNoticeRead(id: string): void {
  const { mutate } = useApiMutation({ mutationFn: markNoticeRead, invalidates: ['notices'], showsOwnError: true });
  useEffect(() => mutate(id), [id, mutate]);
}

/** Creates a notice, or updates the one with `id`. */
export function useSaveNotice(id?: string): ApiMutation<Notice, NoticeInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: NoticeInput) => (id ? updateNotice(id, input) : createNotice(input)),
    invalidates: ['notices', 'notice'],
    successMessage: t('notices.saved'),
  });
}

export function useDeleteNotice(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteNotice, invalidates: ['notices'], successMessage: t('common.deleted') });
}
