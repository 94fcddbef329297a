import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, UnitFields, useSchemaForm } from '@/components/form';
import { Callout, Card, useDialogs } from '@/components/ui';
import type { HouseholdTransferInput } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTransferHousehold } from '@/lib/hooks/use-households';
import { navigateBack } from '@/lib/utils/navigation';
import { unitAddressSchema } from '@/lib/validations/membership';

export default function TransferRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, subject } = useLocalSearchParams<{ id: string; subject: string }>();
  const formatter = useFormatter();
  const { confirmAction } = useDialogs();
  const form = useSchemaForm(unitAddressSchema, { building: '', number: '' });
  const transfer = useTransferHousehold(id);

  async function confirmTransfer(address: HouseholdTransferInput): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('households.transferConfirmTitle', { unit: formatter.formatUnit(address) }),
      message: t('households.transferConfirmMessage'),
      confirmLabel: t('households.transferSubmit'),
    });
    if (isConfirmed) await transfer.mutateAsync(address).then(navigateBack);
  }

  return (
    <FormScreen
      form={form}
      title={t('households.transfer')}
      subtitle={subject}
      submitLabel={t('households.transferSubmit')}
      onSubmit={confirmTransfer}
    >
      <Card>
        <UnitFields />
      </Card>
      <Callout message={t('households.transferHint')} />
    </FormScreen>
  );
}
