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
  const addAction = {
    label: t('parkingStaff.cameras.add'),
    onPress: () => router.push('/manager/parking/cameras/new'),
  };

  async function confirmChange({ id, name }: GateCamera, change: keyof typeof mutations): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`parkingStaff.cameras.${change}.title`, { name }),
      message: t(`parkingStaff.cameras.${change}.message`),
      confirmLabel: t(`parkingStaff.cameras.${change}.action`),
      destructive: true,
    });
    if (isConfirmed) mutations[change].mutate(id);
  }

  function showCameraActions(camera: GateCamera): void {
    showActions({
      title: camera.name,
      actions: [
        {
          label: t('parkingStaff.cameras.rotate.action'),
          icon: 'key-change',
          onPress: () => confirmChange(camera, 'rotate'),
        },
        {
          label: t('parkingStaff.cameras.delete.action'),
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
      title={t('parkingStaff.cameras.title')}
      subtitle={t('parkingStaff.cameras.subtitle')}
      actions={<IconButton icon="plus" {...addAction} />}
      query={query}
      renderItem={(camera) => (
        <Row
          icon="cctv"
          tone={camera.lastEventAt ? 'primary' : 'warning'}
          title={camera.name}
          subtitle={
            camera.lastEventAt
              ? t('parkingStaff.cameras.lastEvent', { age: formatter.formatAge(camera.lastEventAt) })
              : t('parkingStaff.cameras.noEvents')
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
        title: t('parkingStaff.cameras.empty'),
        message: t('parkingStaff.cameras.emptyHint'),
        action: addAction,
      }}
    />
  );
}
