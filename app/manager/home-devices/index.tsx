import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InventoryRow } from '@/components/home-devices/InventoryRow';
import { Callout, IconButton, ListScreen, SearchBar } from '@/components/ui';
import { useDeviceInventory, useExportDeviceTopics } from '@/lib/hooks/use-provisioned-devices';

export default function DeviceInventoryRoute(): ReactElement {
  const { t } = useTranslation();
  const [address, setAddress] = useState('');
  const topicExport = useExportDeviceTopics();
  const create = { label: t('homeDevices.manage.add'), onPress: () => router.push('/manager/home-devices/new') };
  const emptyKey = address ? 'unitEmpty' : 'empty';
  return (
    <ListScreen
      title={t('homeDevices.manage.title')}
      subtitle={t('homeDevices.manage.subtitle')}
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label={t('homeDevices.manage.export')}
            disabled={topicExport.isPending}
            onPress={topicExport.mutate}
          />
          <IconButton icon="plus" {...create} />
        </>
      }
      header={
        <>
          <Callout icon="shield-lock-outline" message={t('homeDevices.manage.privacy')} />
          <SearchBar placeholder={t('doors.log.searchPlaceholder')} onSearch={setAddress} />
        </>
      }
      query={useDeviceInventory(address)}
      renderItem={(item) => <InventoryRow item={item} />}
      empty={{
        icon: 'home-lightbulb-outline',
        tone: 'warning',
        title: t(`homeDevices.manage.${emptyKey}Title`),
        message: t(`homeDevices.manage.${emptyKey}Message`),
        action: create,
      }}
    />
  );
}
