import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import { downloadBytes } from '@/lib/api/download';
import {
  createFeeImport,
  getFeeImport,
  getFeeTemplate,
  listFeeMonths,
  publishFeeImport,
  updateFeeImport,
  withdrawFeeMonth,
} from '@/lib/api/generated/fee-imports';
import type {
  FeeImport,
  FeeImportSettings,
  FeeMonth,
  FeeRevision,
  FeeWithdrawalInput,
} from '@/lib/api/generated/madang.schemas';
import { invalidateTopics, queryClient } from '@/lib/api/query-client';
import { FEE_PAGE_SIZE } from '@/lib/utils/fees';
import type { FeeUpload } from '@/lib/validations/fees';
import { XLSX_MIME_TYPE } from '@/lib/validations/spreadsheet';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

/** These requests evaluate the whole file again. The value is the server's own timeout. */
const EVALUATION_OPTIONS = { timeout: 30_000 };

function cachePreview(preview: FeeImport): FeeImport {
  queryClient.setQueryData(['feeImport', preview.id], preview);
  return preview;
}

export function useFeeMonths(): PagedQuery<FeeMonth & { id: string }> {
  return usePagedQuery({
    queryKey: ['fees', 'months'],
    fetchPage: async (cursor) => {
      const { items, nextCursor } = await listFeeMonths({ limit: FEE_PAGE_SIZE, cursor });
      return { items: items.map((item) => ({ ...item, id: item.month })), nextCursor };
    },
  });
}

/** The data is null for a month that is not published. */
export function useFeeMonth(month: string): UseQueryResult<FeeMonth | null> {
  return useQuery({
    queryKey: ['fees', 'month', month],
    queryFn: async () => (await listFeeMonths({ month })).items[0] ?? null,
  });
}

export function useFeeImport(id: string): UseQueryResult<FeeImport> {
  return useQuery({ queryKey: ['feeImport', id], queryFn: () => getFeeImport(id, EVALUATION_OPTIONS) });
}

export function useUploadFeeFile(): ApiMutation<FeeImport, FeeUpload> {
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async ({ file, ...period }: FeeUpload) =>
      cachePreview(await createFeeImport({ ...period, file: await files.toUploadPart(file) })),
  });
}

/** Changes the roles or the excluded rows, and keeps the other. */
export function useUpdateFeeImport(preview: FeeImport): ApiMutation<FeeImport, Partial<FeeImportSettings>> {
  const settings = { roles: preview.columns.map(({ role }) => role), excludedRows: preview.excludedRows };
  return useApiMutation({
    mutationFn: async (changes: Partial<FeeImportSettings>) =>
      cachePreview(await updateFeeImport(preview.id, { ...settings, ...changes }, EVALUATION_OPTIONS)),
  });
}

/** The input is the reason, which a revision needs. */
export function usePublishFeeImport({
  id,
  householdCount,
  totalAmount,
}: FeeImport): ApiMutation<FeeRevision, string | undefined> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: async (reason: string | undefined) => {
      try {
        return await publishFeeImport(id, { householdCount, totalAmount, reason }, EVALUATION_OPTIONS);
      } catch (error) {
        // Not after success: a published import no longer exists.
        void invalidateTopics(['feeImport']);
        throw error;
      }
    },
    invalidates: ['fees'],
    successMessage: t('feeImports.publishedBanner'),
  });
}

export function useWithdrawFeeMonth(): ApiMutation<void, FeeWithdrawalInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: withdrawFeeMonth,
    invalidates: ['fees'],
    successMessage: t('feeImports.withdrawn'),
  });
}

export function useShareFeeTemplate(): ApiMutation<void> {
  const { t } = useTranslation();
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async () => {
      const content = await downloadBytes(getFeeTemplate);
      await files.shareFile({ name: `${t('feeImports.templateFileName')}.xlsx`, mimeType: XLSX_MIME_TYPE, content });
    },
  });
}
