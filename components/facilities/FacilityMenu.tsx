import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useDialogs } from '@/components/ui';
import type { Facility } from '@/lib/api/generated/madang.schemas';
import { useDeleteFacility } from '@/lib/hooks/use-facilities';
import { navigateBack } from '@/lib/utils/navigation';

export function FacilityMenu({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction, showActions } = useDialogs();
  const deletion = useDeleteFacility();

  async function confirmDeletion(): Promise<void> {
    const options = {
      title: t('facilities.deleteTitle'),
      message: t('facilities.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirmAction(options)) deletion.mutate(facility.id, { onSuccess: navigateBack });
  }

  function openMenu(): void {
    showActions({
      title: facility.name,
      actions: [
        {
          label: t('facilities.edit'),
          icon: 'pencil-outline',
          onPress: () => router.push(`/manager/facilities/${facility.id}/edit`),
        },
        { label: t('common.delete'), icon: 'trash-can-outline', destructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />;
}
