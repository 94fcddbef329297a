import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, DateField, FieldRow, FormScreen, NumberField, TimeField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { Facility, SessionSeriesInput } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useCreateSessions } from '@/lib/hooks/use-sessions';
import { showBanner } from '@/lib/utils/banner';
import { listWeekDates, shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { sessionSeriesSchema } from '@/lib/validations/facility';

export function SessionSeriesForm({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const creation = useCreateSessions(facility.id);
  const form = useSchemaForm(sessionSeriesSchema, {
    weekdays: [],
    firstDate: today,
    lastDate: shiftDate(today, 27),
    startTime: '10:00',
    durationMinutes: 50,
    capacity: 10,
  });
  const [weekdays, firstDate, lastDate, time] = useWatch({
    control: form.control,
    name: ['weekdays', 'firstDate', 'lastDate', 'startTime'],
  });
  const weekdayOptions = listWeekDates(today).map((date, value) => ({ value, label: formatter.formatWeekday(date) }));
  const maxDate = shiftDate(today, 366);
  const summary = t('facilities.seriesSummary', {
    time,
    weekdays: weekdayOptions
      .filter(({ value }) => weekdays.includes(value))
      .map(({ label }) => label)
      .join('·'),
    firstDate: formatter.formatDate(firstDate, 'short'),
    lastDate: formatter.formatDate(lastDate, 'short'),
  });

  async function createSeries(input: SessionSeriesInput): Promise<void> {
    const result = await creation.mutateAsync(input);
    if (result.skippedCount > 0) showBanner('warning', t('facilities.seriesSkipped', { ...result }));
    else showBanner('success', t('facilities.seriesCreated', { ...result }));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('facilities.addSessions')}
      subtitle={facility.name}
      summary={weekdays.length > 0 && time !== '' ? summary : undefined}
      submitLabel={t('facilities.addSessions')}
      onSubmit={createSeries}
    >
      <Card>
        <ChipsField multiple name="weekdays" label={t('facilities.fields.weekdays')} options={weekdayOptions} />
        <DateField name="firstDate" label={t('facilities.fields.firstDate')} minDate={today} maxDate={maxDate} />
        <DateField name="lastDate" label={t('facilities.fields.lastDate')} minDate={firstDate} maxDate={maxDate} />
      </Card>
      <Card>
        <FieldRow>
          <TimeField name="startTime" label={t('facilities.fields.startTime')} />
          <NumberField
            name="durationMinutes"
            label={t('facilities.fields.duration')}
            suffix={t('facilities.fields.minuteUnit')}
          />
        </FieldRow>
        <NumberField
          name="capacity"
          label={t('facilities.fields.capacity')}
          suffix={t('facilities.fields.personUnit')}
        />
      </Card>
    </FormScreen>
  );
}
