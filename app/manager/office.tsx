import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField, FieldRow, FormScreen, TextField, TimeField, useSchemaForm } from '@/components/form';
import { Card, QueryGate, SkeletonForm } from '@/components/ui';
import type { ComplexSettings } from '@/lib/api/generated/madang.schemas';
import { useComplexSettings, useUpdateComplexSettings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { listWeekDates } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { complexSettingsSchema } from '@/lib/validations/office';

function SettingsForm({ settings }: { settings: ComplexSettings }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useSchemaForm(complexSettingsSchema, settings);
  const update = useUpdateComplexSettings();
  const weekdays = listWeekDates(formatter.getToday()).map((date, index) => ({
    value: index,
    label: formatter.formatWeekday(date),
  }));
  return (
    <FormScreen
      form={form}
      title={t('office.settings.title')}
      subtitle={t('office.settings.subtitle')}
      submitLabel={t('common.save')}
      onSubmit={(values) => update.mutateAsync(values).then(navigateBack)}
    >
      <Card title={t('office.settings.office')}>
        <TextField
          name="officePhone"
          label={t('office.settings.phone')}
          placeholder="02-0000-0000"
          keyboardType="phone-pad"
        />
        <FieldRow>
          <TimeField name="officeOpensAt" label={t('office.settings.opensAt')} />
          <TimeField name="officeClosesAt" label={t('office.settings.closesAt')} />
        </FieldRow>
        <ChipsField multiple name="officeWeekdays" label={t('office.settings.weekdays')} options={weekdays} />
      </Card>
      <Card title={t('office.settings.account')}>
        <TextField name="bankName" label={t('office.settings.bankName')} maxLength={40} />
        <TextField
          name="bankAccountNumber"
          label={t('office.settings.accountNumber')}
          keyboardType="numbers-and-punctuation"
          maxLength={30}
        />
        <TextField
          name="bankAccountHolder"
          label={t('office.settings.accountHolder')}
          hint={t('office.settings.accountHint')}
          maxLength={60}
        />
      </Card>
    </FormScreen>
  );
}

export default function ComplexSettingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate query={useComplexSettings()} title={t('office.settings.title')} skeleton={<SkeletonForm />}>
      {(settings) => <SettingsForm settings={settings} />}
    </QueryGate>
  );
}
