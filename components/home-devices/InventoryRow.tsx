import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, useDialogs } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { type InventoryItem, useDeleteInventoryItem } from '@/lib/hooks/use-provisioned-devices';

import { deviceTypes, formatDeviceName } from './device-labels';

/** One unit's device with its topic, or a group with the number of units that have it. */
export function InventoryRow({ item }: { item: InventoryItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const deletion = useDeleteInventoryItem();
  const name = formatDeviceName(item);
  const count = 'unitCount' in item ? item.unitCount : 1;
  const units = t('homeDevices.manage.unitCount', { count, formattedCount: formatter.formatNumber(count) });

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('homeDevices.manage.deleteTitle', { name }),
      message: t('homeDevices.manage.deleteMessage', { units }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(item);
  }

  return (
    <Row
      {...deviceTypes[item.type]}
      title={name}
      subtitle={'topic' in item ? item.topic : `${t(`homeDevices.types.${item.type}`)} · ${units}`}
      trailing={
        <IconButton plain icon="trash-can-outline" label={`${t('common.delete')}, ${name}`} onPress={deleteItem} />
      }
    />
  );
}
