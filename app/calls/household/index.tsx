import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, OptionField, UnitFields, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { useStartCall } from '@/lib/hooks/use-calls';
import { navigateBack } from '@/lib/utils/navigation';
import { householdCallSchema } from '@/lib/validations/call';

/** The parameters `building` and `number` fill in the unit. */
export default function HouseholdCallRoute(): ReactElement {
  const { t } = useTranslation();
  const { building = '', number = '' } = useLocalSearchParams<{ building?: string; number?: string }>();
  const start = useStartCall();
  const form = useSchemaForm(householdCallSchema, { building, number, medium: 'voice' });
  return (
    <FormScreen
      form={form}
      title={t('calls.household.title')}
      summary={t('calls.household.summary')}
      submitLabel={t('calls.household.submit')}
      confirmsDiscard={false}
      onSubmit={({ medium, ...unit }) => start.mutateAsync({ ...unit, video: medium === 'video' }).then(navigateBack)}
    >
      <Card>
        <UnitFields />
        <OptionField
          name="medium"
          label={t('calls.household.medium')}
          options={[
            { value: 'voice', icon: 'phone-outline', label: t('calls.voice') },
            { value: 'video', icon: 'video-outline', label: t('calls.video') },
          ]}
        />
      </Card>
    </FormScreen>
  );
}
