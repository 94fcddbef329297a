import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, FormScreen, NumberField, TextField, useSchemaForm } from '@/components/form';
import { Card, Text } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useGenerateUnits } from '@/lib/hooks/use-units';
import { navigateBack } from '@/lib/utils/navigation';
import { unitGridSchema } from '@/lib/validations/unit';

function GridPreview(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const grid = unitGridSchema.safeParse(useWatch()).data;
  if (!grid) return null;
  const { buildings, floorCount, lineCount } = grid;
  const first = formatter.formatUnit({ building: buildings[0] ?? '', number: '101' });
  const last = formatter.formatUnit({ building: buildings.at(-1) ?? '', number: String(floorCount * 100 + lineCount) });
  return (
    <Card flush className="p-4">
      <Text variant="secondary">{t('units.generate.total')}</Text>
      <Text tabular variant="figure">
        {formatter.formatNumber(buildings.length * floorCount * lineCount)}
      </Text>
      <Text variant="secondary">{t('units.generate.range', { first, last })}</Text>
    </Card>
  );
}

export default function GenerateUnitsRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(unitGridSchema, { buildings: '', floorCount: null, lineCount: null });
  const generate = useGenerateUnits();
  return (
    <FormScreen
      form={form}
      title={t('units.generate.title')}
      subtitle={t('units.generate.subtitle')}
      summary={t('units.generate.summary')}
      submitLabel={t('units.generate.submit')}
      onSubmit={(values) => generate.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <TextField
          name="buildings"
          label={t('units.generate.buildings')}
          hint={t('units.generate.buildingsHint')}
          placeholder={t('units.generate.example', { value: '101~112' })}
          autoCorrect={false}
        />
        <FieldRow>
          <NumberField
            name="floorCount"
            label={t('units.generate.floorCount')}
            placeholder={t('units.generate.example', { value: '25' })}
            maxLength={2}
          />
          <NumberField
            name="lineCount"
            label={t('units.generate.lineCount')}
            placeholder={t('units.generate.example', { value: '4' })}
            maxLength={2}
          />
        </FieldRow>
      </Card>
      <GridPreview />
    </FormScreen>
  );
}
