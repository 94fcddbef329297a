import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters';
import { downloadBytes } from '@/lib/api/download';
import {
  deleteProvisionedDevice,
  deleteProvisionedDeviceGroup,
  exportProvisionedDevices,
  listProvisionedDeviceGroups,
  listProvisionedDevices,
  provisionHomeDevices,
} from '@/lib/api/generated/homedevices';
import type {
  DeviceProvisionInput,
  ProvisionedDevice,
  ProvisionedDeviceGroup,
} from '@/lib/api/generated/madang.schemas';
import { showBanner } from '@/lib/utils/banner';
import { XLSX_MIME_TYPE } from '@/lib/validations/spreadsheet';

import { type ApiMutation, useApiMutation } from './use-api-mutation';

/** A whole complex takes longer than the default request timeout allows on a small server. */
const BULK_TIMEOUT_MS = 60_000;

export type InventoryItem = ProvisionedDevice | ProvisionedDeviceGroup;

/** The devices of the unit at `address`, or the groups of the whole complex for an empty address. */
export function useDeviceInventory(address: string): UseQueryResult<InventoryItem[]> {
  return useQuery({
    queryKey: ['homeDevices', 'inventory', address],
    queryFn: async (): Promise<InventoryItem[]> =>
      (await (address ? listProvisionedDevices({ unit: address }) : listProvisionedDeviceGroups())).items,
  });
}

export function useProvisionDevices(): ApiMutation<void, DeviceProvisionInput> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: async (input: DeviceProvisionInput) => {
      const { createdCount } = await provisionHomeDevices(input, { timeout: BULK_TIMEOUT_MS });
      if (createdCount === 0) showBanner('info', t('homeDevices.manage.nothingAdded'));
      else showBanner('success', t('homeDevices.manage.added', { count: createdCount }));
    },
    invalidates: ['homeDevices'],
  });
}

export function useDeleteInventoryItem(): ApiMutation<void, InventoryItem> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (item: InventoryItem) =>
      'unitCount' in item ? deleteProvisionedDeviceGroup(item.id) : deleteProvisionedDevice(item.id),
    invalidates: ['homeDevices'],
    successMessage: t('common.deleted'),
  });
}

export function useExportDeviceTopics(): ApiMutation<void> {
  const { files } = useAdapters();
  return useApiMutation({
    mutationFn: async () => {
      const content = await downloadBytes((options) =>
        exportProvisionedDevices({ ...options, timeout: BULK_TIMEOUT_MS }),
      );
      await files.shareFile({ name: 'home-devices.xlsx', mimeType: XLSX_MIME_TYPE, content });
    },
  });
}
