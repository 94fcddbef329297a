import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card, OptionCard, SegmentedControl } from '@/components/ui';
import { type SlotBookingInput, SlotKind } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useRequestSlot } from '@/lib/hooks/use-slots';
import { navigateBack } from '@/lib/utils/navigation';
import { slotRequestSchema } from '@/lib/validations/slot';

import { SlotPicker } from './SlotPicker';

function EquipmentFields(): ReactElement {
  const { t } = useTranslation();
  // The rule that a move needs one of the two reports its error on `elevator`.
  const ladderTruck = useController<SlotBookingInput, 'ladderTruck'>({
    name: 'ladderTruck',
    rules: { deps: 'elevator' },
  });
  const elevator = useController({ name: 'elevator' });
  const options = [
    { name: 'ladderTruck', icon: 'ladder', field: ladderTruck.field },
    { name: 'elevator', icon: 'elevator-passenger-outline', field: elevator.field },
  ] as const;
  return (
    <FieldFrame label={t('moves.equipment')} error={elevator.fieldState.error?.message}>
      {options.map(({ name, icon, field }) => (
        <OptionCard
          key={name}
          role="checkbox"
          icon={icon}
          title={t(`moves.${name}`)}
          description={t(`moves.${name}Hint`)}
          isSelected={field.value}
          onPress={() => field.onChange(!field.value)}
        />
      ))}
    </FieldFrame>
  );
}

export function SlotRequestForm(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const request = useRequestSlot();
  const form = useSchemaForm(slotRequestSchema, { kind: 'move', ladderTruck: false, elevator: false, memo: '' });
  const { kind = 'move', date, block } = useWatch({ control: form.control });
  const summary =
    date && block
      ? t('moves.summary', {
          date: formatter.formatDate(date),
          block: t(`calendar.blocks.${block}`),
          kind: t(`moves.kinds.${kind}`),
        })
      : t(date ? 'moves.chooseBlock' : 'moves.chooseDate');

  async function sendRequest(values: SlotBookingInput): Promise<void> {
    await request.mutateAsync(values.kind === 'move' ? values : { ...values, ladderTruck: false, elevator: false });
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('moves.create')}
      subtitle={t('moves.emptyMessage')}
      summary={summary}
      submitLabel={t('moves.submit')}
      onSubmit={sendRequest}
    >
      <SegmentedControl
        value={kind}
        onChange={(next) => form.setValue('kind', next)}
        options={Object.values(SlotKind).map((value) => ({ value, label: t(`moves.kinds.${value}`) }))}
      />
      <SlotPicker kind={kind} />
      {kind === 'move' && <EquipmentFields />}
      <Card>
        <TextField name="memo" label={t('moves.memo')} maxLength={300} />
      </Card>
    </FormScreen>
  );
}
