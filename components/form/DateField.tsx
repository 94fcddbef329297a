import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, MonthCalendar, Sheet } from '@/components/ui';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getMonthOf } from '@/lib/utils/dates';

import { FieldFrame, type FieldProps, PickerBox } from './FieldFrame';

type Props = FieldProps & { minDate?: string; maxDate?: string; clearable?: boolean };

/** A `YYYY-MM-DD` date, or null, chosen from a calendar. */
export function DateField({ name, label, hint, minDate = '', maxDate = '9999', clearable }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ name });
  const date: string | null = field.value || null;
  const today = formatter.getToday();
  const [visibleMonth, setVisibleMonth] = useState<string>();

  function selectDate(next: string | null): void {
    field.onChange(next);
    setVisibleMonth(undefined);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={date ? formatter.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'date' : 'full') : undefined}
        placeholder={t('common.chooseDate')}
        icon="calendar-month-outline"
        hasError={fieldState.invalid}
        onPress={() => setVisibleMonth(getMonthOf(date ?? (minDate > today ? minDate : today)))}
      />
      {visibleMonth && (
        <Sheet title={label} onClose={() => setVisibleMonth(undefined)}>
          <MonthCalendar
            month={visibleMonth}
            onMonthChange={setVisibleMonth}
            minMonth={getMonthOf(minDate)}
            maxMonth={getMonthOf(maxDate)}
            selectedDate={date}
            onSelect={selectDate}
            isDisabled={(day) => day < minDate || day > maxDate}
          />
          {clearable && date && <Button variant="neutral" label={t('common.clear')} onPress={() => selectDate(null)} />}
        </Sheet>
      )}
    </FieldFrame>
  );
}
