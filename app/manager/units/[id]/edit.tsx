import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormScreen, SwitchField, TextField, useSchemaForm } from '@/components/form';
import { Card, RowGroup, SkeletonForm } from '@/components/ui';
import { UnitGate } from '@/components/units/UnitGate';
import type { UnitDetail } from '@/lib/api/generated/madang.schemas';
import { useUpdateUnit } from '@/lib/hooks/use-units';
import { navigateBack } from '@/lib/utils/navigation';
import { unitSchema } from '@/lib/validations/unit';

function UnitForm({ unit }: { unit: UnitDetail }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateUnit(unit.id);
  const form = useSchemaForm(unitSchema, {
    building: unit.building,
    number: unit.number,
    floor: String(unit.floor ?? ''),
    lineNumber: String(unit.lineNumber ?? ''),
    area: String(unit.area ?? ''),
    active: unit.active,
  });
  return (
    <FormScreen
      form={form}
      title={t('units.editTitle')}
      submitLabel={t('common.save')}
      onSubmit={(values) => update.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <FieldRow>
          <TextField name="building" label={t('common.building')} autoCapitalize="characters" maxLength={20} />
          <TextField name="number" label={t('common.unitNumber')} autoCapitalize="characters" maxLength={20} />
        </FieldRow>
        <TextField
          name="floor"
          label={t('units.floor')}
          hint={t('units.floorHint')}
          keyboardType="numbers-and-punctuation"
        />
        <TextField name="lineNumber" label={t('units.lineNumber')} keyboardType="number-pad" />
        <TextField name="area" label={t('units.area')} keyboardType="decimal-pad" suffix="㎡" />
      </Card>
      <RowGroup>
        <SwitchField name="active" label={t('units.active')} hint={t('units.activeHint')} />
      </RowGroup>
    </FormScreen>
  );
}

export default function EditUnitRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <UnitGate title={t('units.editTitle')} skeleton={<SkeletonForm />}>
      {(unit) => <UnitForm unit={unit} />}
    </UnitGate>
  );
}
