import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  createComplexDocument,
  deleteComplexDocument,
  getComplexDocument,
  listComplexDocuments,
  updateComplexDocument,
} from '@/lib/api/generated/documents';
import type {
  ComplexDocument,
  ComplexDocumentCategory,
  ComplexDocumentInput,
} from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useDocuments(category: ComplexDocumentCategory | 'all', search: string): PagedQuery<ComplexDocument> {
  return usePagedQuery({
    queryKey: ['documents', category, search],
    fetchPage: (cursor) =>
      listComplexDocuments({
        category: category === 'all' ? undefined : category,
        search: search || undefined,
        cursor,
      }),
  });
}

export function useDocument(id: string): UseQueryResult<ComplexDocument> {
  return useQuery({ queryKey: ['documents', id], queryFn: () => getComplexDocument(id) });
}

/** Creates a document, or updates the one with `id`. */
export function useSaveDocument(id?: string): ApiMutation<ComplexDocument, ComplexDocumentInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: ComplexDocumentInput) => (id ? updateComplexDocument(id, input) : createComplexDocument(input)),
    invalidates: ['documents'],
    successMessage: t('common.saved'),
  });
}

export function useDeleteDocument(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteComplexDocument,
    invalidates: ['documents'],
    successMessage: t('common.deleted'),
  });
}
