import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { directionAppearances } from '@/components/parking/appearance';
import { CameraSecretScreen } from '@/components/parking/CameraSecretScreen';
import { Badge, IconButton, ListScreen, Row, useDialogs } from '@/components/ui';
import type { GateCamera } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useDeleteGateCamera, useGateCameras, useRotateGateCameraSecret } from '@/lib/hooks/use-gates';

export default function GateCamerasRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showActions, confirmAction } = useDialogs();
  const query = useGateCameras();
  const mutations = { rotate: useRotateGateCameraSecret(), delete: useDeleteGateCamera() };
  const addAction = { label: t('parking.cameras.add'), onPress: () => router.push('/manager/parking/cameras/new') };

  async function confirmChange({ id, name }: GateCamera, change: keyof typeof mutations): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`parking.cameras.${change}.title`, { name }),
      message: t(`parking.cameras.${change}.message`),
      confirmLabel: t(`parking.cameras.${change}.action`),
      destructive: true,
    });
    if (isConfirmed) mutations[change].mutate(id);
  }

  function showCameraActions(camera: GateCamera): void {
    showActions({
      title: camera.name,
      actions: [
        {
          label: t('parking.cameras.rotate.action'),
          icon: 'key-change',
          onPress: () => confirmChange(camera, 'rotate'),
        },
        {
          label: t('parking.cameras.delete.action'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: () => confirmChange(camera, 'delete'),
        },
      ],
    });
  }

  if (mutations.rotate.data)
    return <CameraSecretScreen secret={mutations.rotate.data.secret} onClose={mutations.rotate.reset} />;
  return (
    <ListScreen
      title={t('parking.cameras.title')}
      subtitle={t('parking.cameras.subtitle')}
      actions={<IconButton icon="plus" {...addAction} />}
      query={query}
      renderItem={(camera) => (
        <Row
          icon="cctv"
          tone={camera.lastEventAt ? 'primary' : 'warning'}
          title={camera.name}
          subtitle={
            camera.lastEventAt
              ? t('parking.cameras.lastEvent', { age: formatter.formatAge(camera.lastEventAt) })
              : t('parking.cameras.noEvents')
          }
          trailing={
            <Badge
              tone={directionAppearances[camera.direction].tone}
              label={t(`parking.directions.${camera.direction}`)}
            />
          }
          onPress={() => showCameraActions(camera)}
        />
      )}
      empty={{
        icon: 'cctv',
        title: t('parking.cameras.empty'),
        message: t('parking.cameras.emptyHint'),
        action: addAction,
      }}
    />
  );
}
