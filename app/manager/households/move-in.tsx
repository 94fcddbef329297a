import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, useSchemaForm } from '@/components/form';
import { MoveInMonthForm } from '@/components/members/MoveInMonthForm';
import { Card } from '@/components/ui';
import type { HouseholdStatus } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useChangeMoveInDate } from '@/lib/hooks/use-households';
import { shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { MAX_SCHEDULE_DAYS, moveInDateSchema } from '@/lib/validations/membership';

/** A past move-in matters only by its month. A future one needs its day, on which access changes hands. */
export default function MoveInRoute(): ReactElement {
  const { t } = useTranslation();
  const {
    id,
    subject,
    status = 'current',
    date = '',
  } = useLocalSearchParams<{ id: string; subject: string; status: HouseholdStatus; date?: string }>();
  const today = useFormatter().getToday();
  const form = useSchemaForm(moveInDateSchema, { date });
  const change = useChangeMoveInDate(id);
  const texts = {
    title: t('households.moveInTitle'),
    subtitle: subject,
    summary: t(`households.moveInSummary.${status}`),
  };

  if (status === 'current') {
    return (
      <MoveInMonthForm
        {...texts}
        initialDate={date}
        onSave={({ month }) => change.mutateAsync({ date: `${month}-01` })}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      {...texts}
      submitLabel={t('common.save')}
      onSubmit={(values) => change.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <DateField
          name="date"
          label={t('members.moveInDate')}
          hint={t('members.moveInDateHint')}
          minDate={today}
          maxDate={shiftDate(today, MAX_SCHEDULE_DAYS)}
        />
      </Card>
    </FormScreen>
  );
}
