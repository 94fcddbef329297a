import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import type { LocalFile } from '@/lib/adapters/types/core';
import type {
  UnitCounts,
  UnitCreationResult,
  UnitDetail,
  UnitFilter,
  UnitGridInput,
  UnitImport,
  UnitInput,
  UnitSummary,
} from '@/lib/api/generated/madang.schemas';
import {
  applyUnitImport,
  generateUnits,
  getUnit,
  getUnitCounts,
  listUnits,
  previewUnitImport,
  updateUnit,
} from '@/lib/api/generated/units';
import { i18n } from '@/lib/i18n';
import { showBanner } from '@/lib/utils/banner';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

// The manager's unit queries show members, so they use the topic `members`. The topic `units` refreshes building lists.
const invalidates = ['members', 'units'];

export function useUnits(filter: UnitFilter, search: string): PagedQuery<UnitSummary> {
  return usePagedQuery({
    queryKey: ['members', 'units', filter, search],
    fetchPage: (cursor) => listUnits({ filter, search, cursor, limit: 50 }),
  });
}

export function useUnitCounts(): UseQueryResult<UnitCounts> {
  return useQuery({ queryKey: ['members', 'unitCounts'], queryFn: () => getUnitCounts() });
}

export function useUnit(id: string): UseQueryResult<UnitDetail> {
  return useQuery({ queryKey: ['members', 'unit', id], queryFn: () => getUnit(id) });
}

export function useUpdateUnit(id: string): ApiMutation<void, UnitInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: UnitInput) => updateUnit(id, input),
    invalidates,
    successMessage: t('common.saved'),
  });
}

export function useGenerateUnits(): ApiMutation<void, UnitGridInput> {
  return useApiMutation({
    mutationFn: (input: UnitGridInput) => generateUnits(input).then(showCreatedCount),
    invalidates,
  });
}

export function usePreviewUnitImport(): ApiMutation<UnitImport, LocalFile> {
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async (file: LocalFile) => previewUnitImport({ file: await files.toUploadPart(file) }),
  });
}

export function useApplyUnitImport(): ApiMutation<void, string> {
  return useApiMutation({ mutationFn: (id: string) => applyUnitImport(id).then(showCreatedCount), invalidates });
}

function showCreatedCount({ createdCount }: UnitCreationResult): void {
  showBanner('success', i18n.t('units.created', { count: createdCount }));
}
