import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, OptionField, useSchemaForm } from '@/components/form';
import { Callout, Card, useDialogs } from '@/components/ui';
import type { MoveOutInput } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { type MoveOutTarget, useMoveOut } from '@/lib/hooks/use-households';
import { shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { MAX_SCHEDULE_DAYS, moveOutSchema } from '@/lib/validations/membership';

export default function MoveOutRoute(): ReactElement {
  const { t } = useTranslation();
  const { kind = 'household', id, subject } = useLocalSearchParams<MoveOutTarget & { subject: string }>();
  const today = useFormatter().getToday();
  const { confirmAction } = useDialogs();
  const form = useSchemaForm(moveOutSchema, { timing: 'now', date: '' });
  const isDated = useWatch({ control: form.control, name: 'timing' }) === 'date';
  const moveOut = useMoveOut({ kind, id });

  async function submitMoveOut(input: MoveOutInput): Promise<void> {
    const options = {
      title: t('households.moveOutConfirmTitle'),
      message: t('households.moveOutConfirmMessage', { subject }),
      confirmLabel: t('households.moveOutSubmit'),
    };
    if (input.date || (await confirmAction({ ...options, destructive: true })))
      await moveOut.mutateAsync(input).then(navigateBack);
  }

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t(kind === 'household' ? 'households.moveOut' : 'households.memberMoveOut')}
      subtitle={subject}
      submitLabel={t(isDated ? 'households.moveOutSchedule' : 'households.moveOutSubmit')}
      submitVariant={isDated ? 'primary' : 'danger'}
      onSubmit={submitMoveOut}
    >
      <OptionField
        name="timing"
        label={t('households.timing')}
        options={[
          { value: 'now', label: t('households.timings.now'), icon: 'exit-to-app' },
          { value: 'date', label: t('households.timings.date'), icon: 'calendar-month-outline' },
        ]}
      />
      {isDated && (
        <Card>
          <DateField
            name="date"
            label={t('households.moveOutDate')}
            hint={t('households.moveOutDateHint')}
            minDate={shiftDate(today, 1)}
            maxDate={shiftDate(today, MAX_SCHEDULE_DAYS)}
          />
        </Card>
      )}
      <Callout tone="warning" message={t(`households.consequence.${kind}`)} />
    </FormScreen>
  );
}
