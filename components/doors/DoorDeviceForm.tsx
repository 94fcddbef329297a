import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, FormScreen, SelectField, SwitchField, TextField, useSchemaForm } from '@/components/form';
import { Card, RowGroup } from '@/components/ui';
import type { DoorDevice, DoorKind } from '@/lib/api/generated/madang.schemas';
import { useBuildings } from '@/lib/hooks/use-complexes';
import { useSaveDoorDevice } from '@/lib/hooks/use-door-devices';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { doorDeviceSchema } from '@/lib/validations/door-device';

import { CurrentPositionButton } from './CurrentPositionButton';
import { doorKinds } from './door-labels';

const DEFAULT_RSSI_THRESHOLD = -70;

function BeaconFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('doors.auto.title')}>
      <TextField
        name="beaconId"
        label={t('doors.form.beaconId')}
        hint={t('doors.form.beaconHint')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={80}
      />
      <TextField
        name="rssiThreshold"
        label={t('doors.form.threshold')}
        hint={t('doors.form.thresholdHint')}
        suffix="dBm"
        keyboardType="numbers-and-punctuation"
        maxLength={4}
      />
      <TextField
        name="position"
        label={t('doors.form.position')}
        hint={t('doors.form.positionHint')}
        placeholder="37.5465, 127.0145"
        keyboardType="numbers-and-punctuation"
        maxLength={50}
      />
      <CurrentPositionButton />
    </Card>
  );
}

type Props = { device?: DoorDevice; initialKind?: DoorKind };

/** Creates a device, or edits `device`. */
export function DoorDeviceForm({ device, initialKind = 'entrance' }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const save = useSaveDoorDevice(device?.id);
  const buildings = useBuildings().data ?? (device?.building ? [device.building] : []);
  const form = useSchemaForm(doorDeviceSchema, {
    kind: device?.kind ?? initialKind,
    name: device?.name ?? '',
    building: device?.building ?? '',
    enabled: device?.enabled ?? true,
    beaconId: device?.beaconId ?? '',
    rssiThreshold: String(device?.rssiThreshold ?? DEFAULT_RSSI_THRESHOLD),
    position: device?.position ? `${device.position.latitude}, ${device.position.longitude}` : '',
    lineNumbers: device?.lineNumbers.join(', ') ?? '',
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const kindOptions = (Object.keys(doorKinds) as DoorKind[]).map((value) => ({
    value,
    label: t(`doors.kinds.${value}`),
  }));
  const buildingOptions = [
    ...(kind === 'elevator' ? [] : [{ value: '', label: t('doors.devices.common') }]),
    ...buildings.map((value) => ({ value, label: formatter.formatBuilding(value) })),
  ];
  return (
    <FormScreen
      form={form}
      title={t(device ? 'doors.form.editTitle' : 'doors.devices.add')}
      submitLabel={t('common.save')}
      onSubmit={(input) => save.mutateAsync(input).then(navigateBack)}
    >
      <Card>
        {!device && <ChipsField name="kind" label={t('doors.form.kind')} options={kindOptions} />}
        <TextField name="name" label={t('doors.form.name')} maxLength={40} />
        <SelectField
          name="building"
          label={t('common.building')}
          hint={kind === 'entrance' ? t('doors.form.buildingHint') : undefined}
          options={buildingOptions}
        />
        {kind === 'elevator' && (
          <TextField
            name="lineNumbers"
            label={t('doors.form.lines')}
            hint={t('doors.form.linesHint')}
            placeholder="1, 2"
            keyboardType="numbers-and-punctuation"
            maxLength={120}
          />
        )}
      </Card>
      {kind === 'entrance' && <BeaconFields />}
      <RowGroup>
        <SwitchField name="enabled" label={t('doors.form.enabled')} hint={t('doors.form.enabledHint')} />
      </RowGroup>
    </FormScreen>
  );
}
