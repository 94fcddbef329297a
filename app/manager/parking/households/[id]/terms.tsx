import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, useSchemaForm } from '@/components/form';
import { TermsFields } from '@/components/parking/ParkingFields';
import { Card, QueryGate } from '@/components/ui';
import type { HouseholdParking } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveParkingTerms } from '@/lib/hooks/use-parking-fees';
import { useHouseholdParking } from '@/lib/hooks/use-vehicles';
import { navigateBack } from '@/lib/utils/navigation';
import { parkingTermsSchema } from '@/lib/validations/parking';

function TermsForm({ household }: { household: HouseholdParking }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveParkingTerms(household.id);
  const form = useSchemaForm(parkingTermsSchema, {
    allowance: household.allowance,
    extraVehicleFee: household.extraVehicleFee,
  });
  return (
    <FormScreen
      form={form}
      title={t('parkingStaff.households.ownTerms')}
      subtitle={useFormatter().formatUnit(household.unit)}
      summary={t('parkingStaff.households.termsSummary')}
      submitLabel={t('common.save')}
      onSubmit={(terms) => save.mutateAsync(terms).then(navigateBack)}
    >
      <Card>
        <TermsFields />
      </Card>
    </FormScreen>
  );
}

export default function ParkingTermsRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useHouseholdParking(id)} title={t('parkingStaff.households.ownTerms')}>
      {(household) => <TermsForm household={household} />}
    </QueryGate>
  );
}
