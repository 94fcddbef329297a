import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notice, NoticeInput, NoticeSummary } from '@/lib/api/generated/madang.schemas';
import {
  createNotice,
  deleteNotice,
  getNotice,
  listNotices,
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
    successMessage: t(id ? 'common.saved' : 'notices.published'),
  });
}

export function useDeleteNotice(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: deleteNotice, invalidates: ['notices'], successMessage: t('common.deleted') });
}
