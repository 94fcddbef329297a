import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { PermissionName, PermissionStatus } from '@/lib/adapters/types/core';
import { queryClient } from '@/lib/api/query-client';

type Permission = {
  /** Undefined until the first check finishes. It is checked again when the app returns from the settings. */
  status: PermissionStatus | undefined;
  /** Explains, then asks the system; when denied, offers the settings. Resolves to whether it is granted. */
  request: () => Promise<boolean>;
};

export function usePermission(name: PermissionName): Permission {
  const { t } = useTranslation();
  const { permissions, openSettings } = useAdapters();
  const { confirmAction } = useDialogs();
  const queryKey = ['permissions', name];
  const query = useQuery({ queryKey, queryFn: permissions[name].getStatus, staleTime: 0, networkMode: 'always' });

  async function request(): Promise<boolean> {
    const status = await permissions[name].getStatus();
    if (status === 'granted') return true;
    const isAccepted = await confirmAction({
      title: t('common.permissionTitle', { name: t(`common.permissions.${name}.name`) }),
      message: t(`common.permissions.${name}.purpose`),
      confirmLabel: t(status === 'denied' ? 'common.openSettings' : 'common.continue'),
    });
    if (!isAccepted) return false;
    if (status === 'denied') {
      await openSettings();
      return false;
    }
    const result = await permissions[name].request();
    queryClient.setQueryData(queryKey, result);
    return result === 'granted';
  }

  return { status: query.data, request };
}
