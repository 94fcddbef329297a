import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, UnitFields, useSchemaForm } from '@/components/form';
import { MemoField, NightsField, PlateField } from '@/components/parking/ParkingFields';
import { AccessGate } from '@/components/shell/AccessGate';
import { Card } from '@/components/ui';
import { useAdmitUnannouncedVisitor } from '@/lib/hooks/use-visitors';
import { navigateBack } from '@/lib/utils/navigation';
import { unannouncedVisitorSchema } from '@/lib/validations/parking';

export default function UnannouncedVisitorRoute(): ReactElement {
  const { t } = useTranslation();
  const { plate = '' } = useLocalSearchParams<{ plate?: string }>();
  const admit = useAdmitUnannouncedVisitor();
  const form = useSchemaForm(unannouncedVisitorSchema, { plate, building: '', number: '', nights: 1, memo: '' });
  return (
    <AccessGate access={['guard', 'manager']}>
      <FormScreen
        form={form}
        title={t('parkingStaff.unannounced.title')}
        subtitle={t('parkingStaff.unannounced.subtitle')}
        summary={t('parkingStaff.unannounced.summary')}
        submitLabel={t('parkingStaff.unannounced.submit')}
        onSubmit={(input) => admit.mutateAsync(input).then(navigateBack)}
      >
        <Card>
          <PlateField />
          <UnitFields />
          <NightsField />
          <MemoField />
        </Card>
      </FormScreen>
    </AccessGate>
  );
}
