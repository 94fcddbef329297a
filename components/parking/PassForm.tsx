import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, DateField, FormScreen, SwitchField, useSchemaForm } from '@/components/form';
import { Card, ProgressBar, Text } from '@/components/ui';
import type { VisitorPass, VisitorPassBalance } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveVisitorPass, useVisitorSummary } from '@/lib/hooks/use-visitors';
import { shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { getScheduleLimit } from '@/lib/utils/parking';
import { visitorPassSchema } from '@/lib/validations/parking';

import { MemoField, NightsField, PlateField } from './ParkingFields';
import { listWeekdayNames } from './pass-text';
import { RecentVisitors } from './RecentVisitors';

function BalanceCard({ balance }: { balance: VisitorPassBalance }): ReactElement {
  const { t } = useTranslation();
  const label = t('parking.visitors.balance', { ...balance });
  return (
    <Card flush className="gap-2 px-4 py-3">
      <Text variant="secondary" color={balance.remaining === 0 ? 'danger' : 'text'}>
        {label}
      </Text>
      <ProgressBar value={balance.remaining} max={balance.limit} label={label} />
    </Card>
  );
}

function VisitorSummaryCards(): ReactElement {
  const { balance, recentVisitors = [] } = useVisitorSummary().data ?? {};
  return (
    <>
      {balance && <BalanceCard balance={balance} />}
      <RecentVisitors visitors={recentVisitors} />
    </>
  );
}

function RepeatFields({ visitDate }: { visitDate: string }): ReactElement {
  const { t } = useTranslation();
  const weekdays = listWeekdayNames(useFormatter()).map((label, value) => ({ label, value }));
  return (
    <>
      <ChipsField multiple name="repeat.weekdays" label={t('parking.fields.weekdays')} options={weekdays} />
      <DateField
        name="repeat.until"
        label={t('parking.fields.until')}
        minDate={visitDate}
        maxDate={getScheduleLimit(visitDate)}
      />
    </>
  );
}

/** Creates a visitor pass, or edits `pass`. */
export function PassForm({ pass }: { pass?: VisitorPass }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const save = useSaveVisitorPass(pass?.id);
  const form = useSchemaForm(visitorPassSchema, {
    plate: pass?.plate ?? '',
    memo: pass?.memo ?? '',
    visitDate: pass?.visitDate ?? today,
    nights: pass?.nights ?? 1,
    repeats: pass?.repeat !== undefined,
    repeat: pass?.repeat ?? { weekdays: [], until: getScheduleLimit(today) },
  });
  const [visitDate, nights, repeats] = useWatch({
    control: form.control,
    name: ['visitDate', 'nights', 'repeats'],
  });
  const lastDate = formatter.formatDate(shiftDate(visitDate, nights));
  return (
    <FormScreen
      form={form}
      title={t(pass ? 'parking.visitors.edit' : 'parking.visitors.create')}
      summary={repeats ? t('parking.visitors.repeatSummary') : t('parking.visitors.validThrough', { date: lastDate })}
      submitLabel={t(pass ? 'common.save' : 'parking.visitors.register')}
      onSubmit={(input) => save.mutateAsync(input).then(navigateBack)}
    >
      {!pass && <VisitorSummaryCards />}
      <Card>
        <PlateField />
        <MemoField />
      </Card>
      <Card>
        <DateField
          name="visitDate"
          label={t('parking.fields.visitDate')}
          minDate={today}
          maxDate={getScheduleLimit(today)}
        />
        {!repeats && <NightsField />}
        <SwitchField name="repeats" label={t('parking.fields.repeats')} hint={t('parking.fields.repeatsHint')} />
        {repeats && <RepeatFields visitDate={visitDate} />}
      </Card>
    </FormScreen>
  );
}
