import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChipsField, FormScreen, TextField, UnitFields, useSchemaForm } from '@/components/form';
import { AccessGate } from '@/components/shell/AccessGate';
import { Card } from '@/components/ui';
import { ParcelKind } from '@/lib/api/generated/madang.schemas';
import { useCreateParcel } from '@/lib/hooks/use-parcels';
import { getAccountValue, setAccountValue } from '@/lib/stores/account-storage';
import { navigateBack } from '@/lib/utils/navigation';
import { parcelSchema } from '@/lib/validations/neighbourhood';

/** A guard holds every parcel in the same room, so the form remembers it. */
const LOCATION_KEY = 'parcelStorageLocation';

function ParcelForm(): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const creation = useCreateParcel();
  const form = useSchemaForm(parcelSchema, {
    building: '',
    number: '',
    kind: 'box',
    storageLocation: getAccountValue<string>(LOCATION_KEY) ?? '',
    memo: '',
  });
  const kinds = Object.values(ParcelKind).map((value) => ({ value, label: t(`parcels.kinds.${value}`) }));

  async function submitParcel(values: z.output<typeof parcelSchema>): Promise<void> {
    await creation.mutateAsync({ id, ...values });
    setAccountValue(LOCATION_KEY, values.storageLocation);
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('parcels.create')}
      summary={t('parcels.summary')}
      submitLabel={t('parcels.submit')}
      onSubmit={submitParcel}
    >
      <Card>
        <UnitFields />
        <ChipsField name="kind" label={t('parcels.fields.kind')} options={kinds} />
        <TextField
          name="storageLocation"
          label={t('parcels.fields.storageLocation')}
          placeholder={t('parcels.fields.storagePlaceholder')}
          maxLength={40}
        />
        <TextField name="memo" label={t('parcels.fields.memo')} maxLength={100} />
      </Card>
    </FormScreen>
  );
}

export default function NewParcelRoute(): ReactElement {
  return (
    <AccessGate access={['guard', 'manager']}>
      <ParcelForm />
    </AccessGate>
  );
}
