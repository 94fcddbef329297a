import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, type IconName, Row, RowGroup, Screen } from '@/components/ui';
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
  return (
    <Row
      icon={icon}
      tone={tone}
      title={t(`common.permissions.${name}.name`)}
      subtitle={t(`common.permissions.${name}.purpose`)}
      trailing={status ? <Badge tone={tone} label={t(`my.permissions.statuses.${status}`)} /> : false}
      onPress={status === 'granted' ? undefined : request}
    />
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
