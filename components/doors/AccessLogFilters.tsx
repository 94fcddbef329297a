import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form';
import { PickerBox } from '@/components/form/FieldFrame';
import { Button, FilterChips, MonthCalendar, Sheet, useDialogs } from '@/components/ui';
import type { ListAccessLogParams } from '@/lib/api/generated/madang.schemas';
import { useDoorDevices } from '@/lib/hooks/use-door-devices';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getMonthOf } from '@/lib/utils/dates';

type Props = { filter: ListAccessLogParams; onChange: (filter: ListAccessLogParams) => void };

const methods = ['auto', 'manual', 'intercom', 'test'] as const;

function DoorFilter({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const devices = useDoorDevices().data ?? [];
  const actions = [{ id: undefined, name: t('doors.log.allDoors') }, ...devices].map(({ id, name }) => ({
    label: name,
    isSelected: id === filter.doorId,
    onPress: () => onChange({ ...filter, doorId: id }),
  }));
  return (
    <PickerBox
      label={t('doors.log.door')}
      text={devices.find(({ id }) => id === filter.doorId)?.name}
      placeholder={t('doors.log.allDoors')}
      icon="chevron-down"
      hasError={false}
      onPress={() => showActions({ title: t('doors.log.door'), actions })}
    />
  );
}

function DateFilter({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = formatter.getToday();
  const [visibleMonth, setVisibleMonth] = useState<string>();

  function selectDate(date?: string): void {
    onChange({ ...filter, date });
    setVisibleMonth(undefined);
  }

  return (
    <>
      <PickerBox
        label={t('doors.log.date')}
        text={filter.date && formatter.formatDay(filter.date)}
        placeholder={t('doors.log.allDates')}
        icon="calendar-month-outline"
        hasError={false}
        onPress={() => setVisibleMonth(getMonthOf(filter.date ?? today))}
      />
      {visibleMonth && (
        <Sheet title={t('doors.log.date')} onClose={() => setVisibleMonth(undefined)}>
          <MonthCalendar
            month={visibleMonth}
            onMonthChange={setVisibleMonth}
            maxMonth={getMonthOf(today)}
            selectedDate={filter.date}
            onSelect={selectDate}
            isDisabled={(date) => date > today}
          />
          <Button variant="neutral" label={t('doors.log.allDates')} onPress={() => selectDate()} />
        </Sheet>
      )}
    </>
  );
}

export function AccessLogFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: 'all', label: t('common.all') },
    { value: 'failed', label: t('doors.results.failed') },
    ...methods.map((method) => ({ value: method, label: t(`doors.methods.${method}`) })),
  ];

  function selectOption(value: string): void {
    const method = methods.find((candidate) => candidate === value);
    onChange({ ...filter, method, result: value === 'failed' ? 'failed' : undefined });
  }

  return (
    <>
      <FieldRow>
        <DoorFilter filter={filter} onChange={onChange} />

        <DateFilter filter={filter} onChange={onChange} />
      </FieldRow>
      <FilterChips options={options} value={filter.result ?? filter.method ?? 'all'} onChange={selectOption} />
    </>
  );
}
