import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { CameraSecretScreen } from '@/components/parking/CameraSecretScreen';
import { Card } from '@/components/ui';
import { GateDirection } from '@/lib/api/generated/madang.schemas';
import { useCreateGateCamera } from '@/lib/hooks/use-gates';
import { navigateBack } from '@/lib/utils/navigation';
import { gateCameraSchema } from '@/lib/validations/parking';

export default function NewGateCameraRoute(): ReactElement {
  const { t } = useTranslation();
  const create = useCreateGateCamera();
  const form = useSchemaForm(gateCameraSchema, { name: '', direction: 'entry' });
  const directions = Object.values(GateDirection).map((value) => ({ value, label: t(`parking.directions.${value}`) }));
  if (create.data) return <CameraSecretScreen secret={create.data.secret} onClose={navigateBack} />;
  return (
    <FormScreen
      form={form}
      title={t('parkingStaff.cameras.add')}
      submitLabel={t('parkingStaff.cameras.submit')}
      onSubmit={(input) => create.mutateAsync(input)}
    >
      <Card>
        <TextField
          name="name"
          label={t('parkingStaff.cameras.name')}
          placeholder={t('parkingStaff.cameras.namePlaceholder')}
          maxLength={40}
        />
        <ChipsField
          name="direction"
          label={t('parkingStaff.cameras.direction')}
          hint={t('parkingStaff.cameras.directionHint')}
          options={directions}
        />
      </Card>
    </FormScreen>
  );
}
