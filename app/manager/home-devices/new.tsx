import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BuildingsField,
  ChipsField,
  FieldRow,
  FormScreen,
  TextField,
  UnitFields,
  useSchemaForm,
} from '@/components/form';
import { deviceTypes } from '@/components/home-devices/device-labels';
import { Button, Card, IconButton, Text } from '@/components/ui';
import type { HomeDeviceType } from '@/lib/api/generated/madang.schemas';
import { useProvisionDevices } from '@/lib/hooks/use-provisioned-devices';
import { navigateBack } from '@/lib/utils/navigation';
import { deviceProvisionSchema, MAX_PROVISION_COUNT } from '@/lib/validations/device-provision';

const blankDevice = { room: '', name: '', type: 'light' as const };

function DeviceFields({ index, onRemove }: { index: number; onRemove?: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('homeDevices.form.device', { number: index + 1 });
  const type: HomeDeviceType = useWatch({ name: `devices.${index}.type`, defaultValue: blankDevice.type });
  const types = Object.keys(deviceTypes) as HomeDeviceType[];
  return (
    <Card>
      <View className="-my-2 -mr-3 min-h-12 flex-row items-center justify-between">
        <Text role="heading" variant="section">
          {title}
        </Text>
        {onRemove && <IconButton plain icon="close" label={`${t('common.delete')}, ${title}`} onPress={onRemove} />}
      </View>
      <ChipsField
        name={`devices.${index}.type`}
        label={t('doors.form.kind')}
        options={types.map((value) => ({ value, label: t(`homeDevices.types.${value}`) }))}
      />
      <FieldRow>
        <TextField
          name={`devices.${index}.room`}
          label={t('homeDevices.form.room')}
          placeholder={t('homeDevices.form.roomPlaceholder')}
          maxLength={20}
        />

        <TextField
          name={`devices.${index}.name`}
          label={t('doors.form.name')}
          placeholder={t(`homeDevices.types.${type}`)}
          maxLength={30}
        />
      </FieldRow>
    </Card>
  );
}

export default function ProvisionDevicesRoute(): ReactElement {
  const { t } = useTranslation();
  const provision = useProvisionDevices();
  const form = useSchemaForm(deviceProvisionSchema, {
    scope: 'unit',
    building: '',
    number: '',
    buildings: [],
    devices: [blankDevice],
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'devices' });
  const [scope, buildings] = useWatch({ control: form.control, name: ['scope', 'buildings'] });
  const scopes = (['unit', 'buildings'] as const).map((value) => ({
    value,
    label: t(`homeDevices.form.scopes.${value}`),
  }));
  const target = scope === 'buildings' && buildings.length === 0 ? 'complex' : scope;
  return (
    <FormScreen
      form={form}
      title={t('homeDevices.manage.add')}
      summary={t(`homeDevices.form.summaries.${target}`)}
      submitLabel={t('common.add')}
      onSubmit={(input) => provision.mutateAsync(input).then(navigateBack)}
    >
      <Card>
        <ChipsField name="scope" label={t('homeDevices.form.scope')} options={scopes} />
        {scope === 'unit' ? <UnitFields /> : <BuildingsField name="buildings" label={t('common.building')} />}
      </Card>
      {fields.map((field, index) => (
        <DeviceFields key={field.id} index={index} onRemove={fields.length > 1 ? () => remove(index) : undefined} />
      ))}
      {fields.length < MAX_PROVISION_COUNT && (
        <Button
          variant="soft"
          icon="plus"
          label={t('homeDevices.form.addAnother')}
          onPress={() => append(blankDevice)}
        />
      )}
    </FormScreen>
  );
}
