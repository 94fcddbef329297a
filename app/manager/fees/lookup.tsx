import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, UnitFields, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { UnitAddress } from '@/lib/api/generated/madang.schemas';
import { useLookUpUnitFees } from '@/lib/hooks/use-fees';
import { feeLookupSchema } from '@/lib/validations/fees';

export default function FeeLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(feeLookupSchema, { building: '', number: '' });
  const lookup = useLookUpUnitFees();

  async function showUnit(address: UnitAddress): Promise<void> {
    const { unit } = await lookup.mutateAsync(address);
    router.push({ pathname: '/manager/fees/unit', params: { ...unit } });
  }

  return (
    <FormScreen
      form={form}
      title={t('feeImports.lookup')}
      subtitle={t('feeImports.lookupHint')}
      submitLabel={t('feeImports.lookUp')}
      confirmsDiscard={false}
      onSubmit={showUnit}
    >
      <Card>
        <UnitFields />
      </Card>
    </FormScreen>
  );
}
