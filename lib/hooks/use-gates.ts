import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  checkPlate,
  createGateCamera,
  createManualGateEvent,
  createMoveCarRequest,
  deleteGateCamera,
  listGateCameras,
  listGateEvents,
  listPlateCandidates,
  rotateGateCameraSecret,
} from '@/lib/api/generated/gates';
import type {
  GateCamera,
  GateCameraInput,
  GateCameraSecret,
  GateEvent,
  ManualGateEventInput,
  PlateCheck,
  PlateInput,
} from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';
import { type PagedQuery, usePagedQuery } from './use-paged-query';

export function useGateEvents(plate?: string): PagedQuery<GateEvent> {
  return usePagedQuery({ queryKey: ['gate-events', plate], fetchPage: (cursor) => listGateEvents({ plate, cursor }) });
}

export function useRecordGateEvent(): ApiMutation<void, ManualGateEventInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: createManualGateEvent,
    invalidates: ['parking', 'gate-events'],
    successMessage: t('parking.records.recorded'),
  });
}

export function useCheckPlate(): ApiMutation<PlateCheck, PlateInput> {
  return useApiMutation({ mutationFn: checkPlate });
}

export function usePlateCandidates(digits: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['parking', 'candidates', digits],
    queryFn: async () => (await listPlateCandidates({ digits })).items,
    staleTime: 0,
  });
}

export function useRequestCarMove(): ApiMutation<void, PlateInput> {
  const { t } = useTranslation();
  return useApiMutation({ mutationFn: createMoveCarRequest, successMessage: t('parking.check.moveSent') });
}

export function useGateCameras(): UseQueryResult<GateCamera[]> {
  return useQuery({
    queryKey: ['gate-events', 'cameras', 'list'],
    queryFn: async () => (await listGateCameras()).items,
  });
}

export function useCreateGateCamera(): ApiMutation<GateCameraSecret, GateCameraInput> {
  return useApiMutation({ mutationFn: createGateCamera, invalidates: ['gate-events'] });
}

export function useRotateGateCameraSecret(): ApiMutation<GateCameraSecret, string> {
  return useApiMutation({ mutationFn: rotateGateCameraSecret });
}

export function useDeleteGateCamera(): ApiMutation<void, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: deleteGateCamera,
    invalidates: ['gate-events'],
    successMessage: t('common.deleted'),
  });
}
