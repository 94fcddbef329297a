import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { Place, PlaceCategory } from '@/lib/api/generated/madang.schemas';
import { useSavePlace } from '@/lib/hooks/use-places';
import { navigateBack } from '@/lib/utils/navigation';
import { placeSchema } from '@/lib/validations/neighbourhood';

import { listCategoryOptions } from './categories';

/** Creates a place in `category`, or edits `place`. */
export function PlaceForm({ place, category }: { place?: Place; category: PlaceCategory }): ReactElement {
  const { t } = useTranslation();
  const save = useSavePlace(place?.id);
  const form = useSchemaForm(placeSchema, {
    category,
    name: '',
    specialty: '',
    address: '',
    phone: '',
    hours: '',
    ...place,
    coordinates: place?.latitude === undefined ? '' : `${place.latitude}, ${place.longitude}`,
  });
  return (
    <FormScreen
      form={form}
      title={t(place ? 'nearby.edit' : 'nearby.create')}
      submitLabel={t('common.save')}
      onSubmit={({ coordinates, ...values }) => save.mutateAsync({ ...values, ...coordinates }).then(navigateBack)}
    >
      <Card>
        <ChipsField name="category" label={t('nearby.fields.category')} options={listCategoryOptions()} />
        <TextField name="name" label={t('nearby.fields.name')} maxLength={100} />
        <TextField name="specialty" label={t('nearby.fields.specialty')} maxLength={60} />
        <TextField name="address" label={t('nearby.fields.address')} maxLength={200} />
        <TextField
          name="coordinates"
          label={t('nearby.fields.coordinates')}
          hint={t('nearby.fields.coordinatesHint')}
          placeholder="37.5465, 127.0145"
          keyboardType="numbers-and-punctuation"
        />
      </Card>
      <Card>
        <TextField name="phone" label={t('nearby.fields.phone')} keyboardType="phone-pad" maxLength={19} />
        <TextField
          name="hours"
          label={t('nearby.fields.hours')}
          placeholder={t('nearby.fields.hoursPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
