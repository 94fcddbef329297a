import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import { downloadBytes } from '@/lib/api/download';
import {
  deleteFireInspection,
  exportUninspectedUnits,
  getFireInspectionProgress,
  getHouseholdFireInspection,
  listFireDefects,
  listFireInspections,
  listUninspectedUnits,
  openFireInspection,
  remindUninspectedUnits,
  requestFireDefectRepair,
  submitFireReport,
  updateFireInspection,
} from '@/lib/api/generated/fire-inspections';
import type {
  FireAnswerInput,
  FireDefect,
  FireInspection,
  FireInspectionInput,
  FireInspectionProgress,
  FireRepairRequest,
  HouseholdFireInspection,
  UninspectedUnit,
} from '@/lib/api/generated/madang.schemas';
import { XLSX_MIME_TYPE } from '@/lib/validations/spreadsheet';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

const TOPIC = 'fireInspections';

export function useHouseholdFireInspection(): UseQueryResult<HouseholdFireInspection> {
  return useQuery({ queryKey: [TOPIC, 'household'], queryFn: () => getHouseholdFireInspection() });
}

export function useSubmitFireReport(id: string): ApiMutation<void, FireAnswerInput[]> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (answers: FireAnswerInput[]) => submitFireReport(id, { answers }),
    invalidates: [TOPIC],
    successMessage: t('fireInspection.submitted'),
  });
}

export function useRequestFireRepair(): ApiMutation<FireRepairRequest, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: requestFireDefectRepair,
    invalidates: [TOPIC, 'complaints'],
    successMessage: t('fireInspection.repairRequested'),
  });
}

export function useFireInspections(): PagedQuery<FireInspection> {
  return usePagedQuery({ queryKey: [TOPIC, 'list'], fetchPage: (cursor) => listFireInspections({ cursor }) });
}

export function useFireInspectionProgress(id: string): UseQueryResult<FireInspectionProgress> {
  return useQuery({ queryKey: [TOPIC, id], queryFn: () => getFireInspectionProgress(id) });
}

export function useUninspectedUnits(id: string): PagedQuery<UninspectedUnit> {
  return usePagedQuery({
    queryKey: [TOPIC, id, 'remaining'],
    fetchPage: (cursor) => listUninspectedUnits(id, { cursor, limit: 50 }),
  });
}

export function useFireDefects(id: string, enabled: boolean): PagedQuery<FireDefect & { id: string }> {
  return usePagedQuery({
    queryKey: [TOPIC, id, 'defects'],
    enabled,
    fetchPage: async (cursor) => {
      const { items, nextCursor } = await listFireDefects(id, { cursor });
      return { items: items.map((defect) => ({ ...defect, id: defect.answer.id })), nextCursor };
    },
  });
}

/** Opens a period, or updates the one with `id`. */
export function useSaveFireInspection(id?: string): ApiMutation<FireInspection, FireInspectionInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: FireInspectionInput) => (id ? updateFireInspection(id, input) : openFireInspection(input)),
    invalidates: [TOPIC],
    successMessage: t('common.saved'),
  });
}

export function useDeleteFireInspection(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteFireInspection,
    invalidates: [TOPIC],
    successMessage: t('common.deleted'),
  });
}

export function useRemindUninspectedUnits(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: remindUninspectedUnits, successMessage: t('fireInspection.manager.reminded') });
}

export function useExportUninspectedUnits(): ApiMutation<void, string> {
  const { t } = useTranslation();
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async (id: string) => {
      const content = await downloadBytes((options) => exportUninspectedUnits(id, options));
      await files.shareFile({
        name: `${t('fireInspection.manager.exportName')}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        content,
      });
    },
  });
}
