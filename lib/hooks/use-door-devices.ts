import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/error';
import { createDoorDevice, listDoorDevices, testDoorDevice, updateDoorDevice } from '@/lib/api/generated/doors';
import type { DoorDevice, DoorDeviceInput, DoorOpening } from '@/lib/api/generated/madang.schemas';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

const devicesQuery = { queryKey: ['doors', 'devices'], queryFn: async () => (await listDoorDevices()).items };

export function useDoorDevices(): UseQueryResult<DoorDevice[]> {
  return useQuery(devicesQuery);
}

export function useDoorDevice(id: string): UseQueryResult<DoorDevice> {
  return useQuery({
    ...devicesQuery,
    select: (devices) => {
      const device = devices.find((candidate) => candidate.id === id);
      if (!device) throw new ApiError('not_found', 404);
      return device;
    },
  });
}

/** Creates a device, or updates the one with `id`. */
export function useSaveDoorDevice(id?: string): ApiMutation<DoorDevice, DoorDeviceInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (input: DoorDeviceInput) => (id ? updateDoorDevice(id, input) : createDoorDevice(input)),
    invalidates: ['doors'],
    successMessage: t('common.saved'),
  });
}

export function useTestDoorDevice(): ApiMutation<DoorOpening, string> {
  return useApiMutation({ mutationFn: testDoorDevice, invalidates: ['accessLog'] });
}
