import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { PermissionName, PermissionStatus } from '@/lib/adapters/types/core';
import { queryClient } from '@/lib/api/query-client';

type Explanation = { title: string; message: string; confirmLabel: string };

type Permission = {
  /** Undefined until the first check finishes. It is checked again when the app returns from the settings. */
  status: PermissionStatus | undefined;
  /** Explains, then asks the system; when denied, offers the settings. Resolves to whether it is granted. */
  request: () => Promise<boolean>;
};

/** `disclosure` replaces the usual explanation, and the user must accept it even when the permission is granted. */
export function usePermission(name: PermissionName, disclosure?: Explanation): Permission {
  const { t } = useTranslation();
  const { permissions, openSettings } = useAdapters();
  const { confirmAction } = useDialogs();
  const queryKey = ['permissions', name];
  const query = useQuery({ queryKey, queryFn: permissions[name].getStatus, staleTime: 0, networkMode: 'always' });

  async function request(): Promise<boolean> {
    const status = await permissions[name].getStatus();
    if (status === 'granted') return disclosure ? confirmAction(disclosure) : true;
    const explanation = disclosure ?? {
      title: t('common.permissionTitle', { name: t(`common.permissions.${name}.name`) }),
      message: t(`common.permissions.${name}.purpose`),
      confirmLabel: t('common.continue'),
    };
    const confirmLabel = status === 'denied' ? t('common.openSettings') : explanation.confirmLabel;
    if (!(await confirmAction({ ...explanation, confirmLabel }))) return false;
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
