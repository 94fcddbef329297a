import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ChipsField, NumberField, SelectField, TextField } from '@/components/form';

type PlateFieldProps = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'returnKeyType'> & { hint?: string };

export function PlateField(props: PlateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="plate"
      label={t('parking.fields.plate')}
      placeholder={t('parking.fields.platePlaceholder')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={30}
      {...props}
    />
  );
}

export function MemoField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="memo"
      label={t('parking.fields.memo')}
      placeholder={t('parking.fields.memoPlaceholder')}
      maxLength={60}
    />
  );
}

export function NightsField(): ReactElement {
  const { t } = useTranslation();
  const options = [1, 2, 3].map((count) => ({ value: count, label: t('parking.nightCount', { count }) }));
  return <ChipsField name="nights" label={t('parking.fields.nights')} options={options} />;
}

/** The fields `allowance` and `extraVehicleFee`. */
export function TermsFields(): ReactElement {
  const { t } = useTranslation();
  const options = [0, 1, 2, 3, 4, 5].map((count) => ({ value: count, label: t('parking.vehicleCount', { count }) }));
  return (
    <>
      <SelectField name="allowance" label={t('parking.fields.allowance')} options={options} />
      <NumberField
        name="extraVehicleFee"
        label={t('parking.fields.extraVehicleFee')}
        suffix={t('parking.fields.currency')}
      />
    </>
  );
}
