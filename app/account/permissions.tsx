import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, IconChip, type IconName, RowGroup, Screen, Text, Touchable } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';
import type { PermissionName, PermissionStatus } from '@/lib/adapters/types/core';
import { usePermission } from '@/lib/hooks/use-permission';
import type { Tone } from '@/lib/theme';

const permissions: { name: PermissionName; icon: IconName }[] = [
  { name: 'notifications', icon: 'bell-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'photos', icon: 'image-outline' },
  { name: 'microphone', icon: 'microphone-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'backgroundLocation', icon: 'map-marker-radius-outline' },
  { name: 'bluetooth', icon: 'bluetooth' },
];

const statusTones: Record<PermissionStatus, Tone> = { granted: 'success', denied: 'warning', undetermined: 'neutral' };

function PermissionRow({ name, icon }: (typeof permissions)[number]): ReactElement {
  const { t } = useTranslation();
  const { status, request } = usePermission(name);
  const tone = statusTones[status ?? 'undetermined'];
  const Container = status === 'granted' ? View : Touchable;
  return (
    <Container {...(status !== 'granted' && { onPress: () => void request() })} className="flex-row gap-3 py-3">
      <IconChip icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text strong className="shrink">
            {t(`common.permissions.${name}.name`)}
          </Text>
          {status && <Badge tone={tone} label={t(`my.permissions.statuses.${status}`)} />}
        </View>
        <Text variant="caption">{t(`common.permissions.${name}.purpose`)}</Text>
      </View>
    </Container>
  );
}

export default function PermissionsRoute(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  return (
    <Screen
      title={t('my.permissions.title')}
      subtitle={t('my.permissions.subtitle')}
      footer={<Button variant="soft" icon="cog-outline" label={t('common.openSettings')} onPress={openSettings} />}
    >
      <RowGroup>
        {permissions.map((permission) => (
          <PermissionRow key={permission.name} {...permission} />
        ))}
      </RowGroup>
    </Screen>
  );
}
