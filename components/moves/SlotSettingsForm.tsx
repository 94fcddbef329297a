import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, NumberField, useSchemaForm } from '@/components/form';
import { Card, IconButton, MonthCalendar, Row, RowGroup, Section, Text } from '@/components/ui';
import type { SlotSettings } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSaveSlotSettings } from '@/lib/hooks/use-slots';
import { getMonthOf, shiftDate } from '@/lib/utils/dates';
import { navigateBack } from '@/lib/utils/navigation';
import { slotSettingsSchema } from '@/lib/validations/slot';

function BlockedDatesField(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const latestDate = shiftDate(today, 365);
  const [month, setMonth] = useState(getMonthOf(today));
  const { field } = useController({ name: 'blockedDates' });
  const dates: string[] = field.value;

  function toggleDate(date: string): void {
    field.onChange(dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort());
  }

  return (
    <Section title={t('moves.blockedDates')}>
      <Text variant="secondary">{t('moves.blockedDatesHint')}</Text>
      <Card flush className="p-2">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          minMonth={getMonthOf(today)}
          maxMonth={getMonthOf(latestDate)}
          onSelect={toggleDate}
          isDisabled={(date) => date < today || date > latestDate}
          getMark={(date) => (dates.includes(date) ? { tone: 'danger', label: t('moves.blocked') } : undefined)}
        />
      </Card>
      {dates.length > 0 && (
        <RowGroup>
          {dates.map((date) => (
            <Row
              key={date}
              icon="calendar-remove-outline"
              tone="danger"
              title={formatter.formatDate(date)}
              trailing={
                <IconButton
                  plain
                  icon="close"
                  label={t('moves.unblock', { date: formatter.formatDate(date) })}
                  onPress={() => toggleDate(date)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function SlotSettingsForm({ settings }: { settings: SlotSettings }): ReactElement {
  const { t } = useTranslation();
  const save = useSaveSlotSettings();
  return (
    <FormScreen
      form={useSchemaForm(slotSettingsSchema, settings)}
      title={t('moves.settings')}
      submitLabel={t('common.save')}
      onSubmit={(values) => save.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <NumberField
          name="inspectionsPerBlock"
          label={t('moves.inspectionsPerBlock')}
          hint={t('moves.inspectionsPerBlockHint')}
        />
      </Card>
      <BlockedDatesField />
    </FormScreen>
  );
}
