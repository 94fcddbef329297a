import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormScreen, useSchemaForm } from '@/components/form';
import { PlateField } from '@/components/parking/ParkingFields';
import { PlateCandidates, SimilarPlates } from '@/components/parking/PlateCandidates';
import { PlateCheckActions } from '@/components/parking/PlateCheckActions';
import { PlateVerdict } from '@/components/parking/PlateVerdict';
import { Card } from '@/components/ui';
import { useCheckPlate } from '@/lib/hooks/use-gates';
import { useProfile } from '@/lib/hooks/use-profile';
import { playHaptic } from '@/lib/utils/haptics';
import { findSearchDigits, getVerdict } from '@/lib/utils/parking';
import { plateSchema } from '@/lib/validations/parking';

export default function PlateCheckRoute(): ReactElement {
  const { t } = useTranslation();
  const { plate: linkedPlate } = useLocalSearchParams<{ plate?: string }>();
  const isStaff = useProfile().access !== 'resident';
  const { data, variables, isPending, mutate, mutateAsync, reset } = useCheckPlate();
  const form = useSchemaForm(plateSchema, { plate: linkedPlate ?? '' });
  const text = useWatch({ control: form.control, name: 'plate' }).trim();
  const digits = isStaff ? findSearchDigits(text) : undefined;
  const searchesByDigits = digits === text;
  // A result never stands beside the text of another plate.
  const check = variables?.plate === text ? data : undefined;
  const mayBeMisread = check ? getVerdict(check) === 'unknown' : !isPending && !searchesByDigits;

  useEffect(() => {
    if (linkedPlate) mutate({ plate: linkedPlate });
  }, [linkedPlate, mutate]);

  async function submitPlate(): Promise<void> {
    Keyboard.dismiss();
    if (searchesByDigits) return;
    const { result } = await mutateAsync({ plate: text });
    playHaptic(result === 'unknown' ? 'warning' : 'success');
  }

  function submitFromKeyboard(): void {
    // The mutation shows a refusal in its banner.
    if (text) submitPlate().catch(() => undefined);
  }

  function selectCandidate(plate: string): void {
    Keyboard.dismiss();
    form.clearErrors();
    form.setValue('plate', plate);
    mutate({ plate });
  }

  async function startNextCheck(): Promise<void> {
    reset();
    form.setValue('plate', '');
    form.setFocus('plate');
  }

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('parking.check.title')}
      submitLabel={t(check ? 'parking.check.next' : 'parking.check.submit')}
      onSubmit={check ? startNextCheck : submitPlate}
    >
      <Card>
        <PlateField
          autoFocus={!linkedPlate}
          returnKeyType="search"
          onSubmitEditing={submitFromKeyboard}
          hint={check ? undefined : t(isStaff ? 'parking.check.staffHint' : 'parking.check.residentHint')}
        />
      </Card>
      {searchesByDigits && <PlateCandidates digits={text} onSelect={selectCandidate} />}
      {check && <PlateVerdict check={check} />}
      {digits && mayBeMisread && (
        <SimilarPlates digits={digits} checkedPlate={check?.plate} onSelect={selectCandidate} />
      )}
      {check && <PlateCheckActions check={check} onChanged={() => mutate({ plate: text })} />}
    </FormScreen>
  );
}
