import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/lib/hooks/use-formatter';
import { shiftDate } from '@/lib/utils/dates';

import { SwitchField } from './ChoiceFields';
import { DateField } from './DateField';
import type { FieldProps } from './FieldFrame';
import { FieldRow } from './FieldRow';
import { TimeField } from './TextField';

const MAX_DAYS_AHEAD = 364;

/** A switch that reveals a date and a time, for a RowGroup. See lib/validations/schedule.ts. */
export function ScheduleField({ name, label, hint }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const isEnabled: boolean = useWatch({ name: `${name}.enabled` });
  return (
    <>
      <SwitchField name={`${name}.enabled`} label={label} hint={hint} />
      {isEnabled && (
        <View className="pb-4">
          <FieldRow firstFlex={1.5}>
            <DateField
              name={`${name}.date`}
              label={t('notices.fields.date')}
              minDate={today}
              maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
            />
            <TimeField name={`${name}.time`} label={t('notices.fields.time')} />
          </FieldRow>
        </View>
      )}
    </>
  );
}
