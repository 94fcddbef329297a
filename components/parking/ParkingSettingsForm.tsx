import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen, NumberField, OptionField, useSchemaForm } from '@/components/form';
import { Button, Card, Text } from '@/components/ui';
import type { ParkingSettings } from '@/lib/api/generated/madang.schemas';
import { useSaveParkingSettings } from '@/lib/hooks/use-parking-fees';
import { navigateBack } from '@/lib/utils/navigation';
import { MAX_FEE_TIER_COUNT, parkingSettingsSchema } from '@/lib/validations/parking';

import { TermsFields } from './ParkingFields';

type Tiers = (number | null)[];

function TierFields({ tiers, onChange }: { tiers: Tiers; onChange: (tiers: Tiers) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {tiers.map((_, index) => (
        <NumberField
          key={index}
          name={`feeTiers.${index}`}
          label={t('parkingStaff.settings.tier', { count: index + 1 })}
          suffix={t('parking.fields.currency')}
        />
      ))}
      <Text variant="caption">{t('parkingStaff.settings.tiersHint')}</Text>
      <View className="flex-row gap-2">
        <Button
          variant="neutral"
          label={t('parkingStaff.settings.removeTier')}
          disabled={tiers.length === 1}
          onPress={() => onChange(tiers.slice(0, -1))}
          className="flex-1"
        />
        <Button
          variant="soft"
          label={t('parkingStaff.settings.addTier')}
          disabled={tiers.length === MAX_FEE_TIER_COUNT}
          onPress={() => onChange([...tiers, null])}
          className="flex-1"
        />
      </View>
    </>
  );
}

export function ParkingSettingsForm({ settings }: { settings: ParkingSettings }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveParkingSettings();
  const hasTiers = settings.feeTiers.length > 0;
  const form = useSchemaForm(parkingSettingsSchema, {
    maxVehicleCount: null,
    monthlyPassLimit: null,
    ...settings,
    mode: hasTiers ? 'tiers' : 'formula',
    feeTiers: hasTiers ? settings.feeTiers : [0, settings.extraVehicleFee],
  });
  const [mode, tiers] = useWatch({ control: form.control, name: ['mode', 'feeTiers'] });
  const modes = (['formula', 'tiers'] as const).map((value) => ({
    value,
    label: t(`parkingStaff.settings.modes.${value}.label`),
    description: t(`parkingStaff.settings.modes.${value}.description`),
  }));
  const unlimited = t('parkingStaff.settings.unlimited');
  return (
    <FormScreen
      form={form}
      title={t('parkingStaff.settings.title')}
      summary={t('parkingStaff.settings.summary')}
      submitLabel={t('common.save')}
      onSubmit={(input) => save.mutateAsync(input).then(navigateBack)}
    >
      <Card>
        <OptionField name="mode" label={t('parkingStaff.settings.mode')} options={modes} />
        {mode === 'formula' ? (
          <TermsFields />
        ) : (
          <TierFields tiers={tiers} onChange={(next) => form.setValue('feeTiers', next, { shouldDirty: true })} />
        )}
      </Card>
      <Card title={t('parkingStaff.settings.limits')}>
        <NumberField
          name="maxVehicleCount"
          label={t('parkingStaff.settings.maxVehicleCount')}
          placeholder={unlimited}
        />
        <NumberField
          name="monthlyPassLimit"
          label={t('parkingStaff.settings.monthlyPassLimit')}
          hint={t('parkingStaff.settings.monthlyPassLimitHint')}
          placeholder={unlimited}
        />
      </Card>
    </FormScreen>
  );
}
