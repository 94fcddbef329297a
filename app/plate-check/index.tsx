import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormScreen, useSchemaForm } from '@/components/form';
import { PlateField } from '@/components/parking/ParkingFields';
import { PlateCandidates } from '@/components/parking/PlateCandidates';
import { PlateCheckActions } from '@/components/parking/PlateCheckActions';
import { PlateVerdict } from '@/components/parking/PlateVerdict';
import { Card, IconButton } from '@/components/ui';
import { useCheckPlate } from '@/lib/hooks/use-gates';
import { useProfile } from '@/lib/hooks/use-profile';
import { playHaptic } from '@/lib/utils/haptics';
import { plateSchema } from '@/lib/validations/parking';

const LAST_DIGITS_PATTERN = /^\d{4}$/;

export default function PlateCheckRoute(): ReactElement {
  const { t } = useTranslation();
  const { plate: linkedPlate } = useLocalSearchParams<{ plate?: string }>();
  const isStaff = useProfile().access !== 'resident';
  const { data, variables, mutate, mutateAsync, reset } = useCheckPlate();
  const form = useSchemaForm(plateSchema, { plate: linkedPlate ?? '' });
  const text = useWatch({ control: form.control, name: 'plate' }).trim();
  const searchesByDigits = isStaff && LAST_DIGITS_PATTERN.test(text);
  // A result never stands beside the text of another plate.
  const check = variables?.plate === text ? data : undefined;

  useEffect(() => {
    if (linkedPlate) mutate({ plate: linkedPlate });
  }, [linkedPlate, mutate]);

  async function submitPlate(): Promise<void> {
    Keyboard.dismiss();
    if (searchesByDigits) return;
    const { result } = await mutateAsync({ plate: text });
    playHaptic(result === 'unknown' ? 'warning' : 'success');
  }

  function selectCandidate(plate: string): void {
    Keyboard.dismiss();
    form.setValue('plate', plate);
    mutate({ plate });
  }

  function startNextCheck(): void {
    reset();
    form.setValue('plate', '');
    form.setFocus('plate');
  }

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('parking.check.title')}
      actions={check && <IconButton icon="refresh" label={t('parking.check.next')} onPress={startNextCheck} />}
      submitLabel={t('parking.check.submit')}
      onSubmit={submitPlate}
    >
      <Card>
        <PlateField
          autoFocus={!linkedPlate}
          hint={check ? undefined : t(isStaff ? 'parking.check.staffHint' : 'parking.check.residentHint')}
        />
      </Card>
      {searchesByDigits && <PlateCandidates digits={text} onSelect={selectCandidate} />}
      {check && (
        <>
          <PlateVerdict check={check} />
          <PlateCheckActions check={check} onChanged={() => mutate({ plate: text })} />
        </>
      )}
    </FormScreen>
  );
}
