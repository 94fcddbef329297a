import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, FieldRow, SelectField } from '@/components/form';
import { Button } from '@/components/ui';
import { MemberRelation } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

const YEAR_COUNT = 55;

/** The field `relation`. */
export function RelationField(): ReactElement {
  const { t } = useTranslation();
  const options = Object.values(MemberRelation).map((value) => ({ value, label: t(`members.relations.${value}`) }));
  return <ChipsField name="relation" label={t('members.relation')} options={options} />;
}

type MoveInMonthProps = { clearable?: boolean; includesNextYear?: boolean };

/** The fields `year` and `month`, as zero-padded text. */
export function MoveInMonthFields({ clearable, includesNextYear }: MoveInMonthProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { setValue, clearErrors } = useFormContext();
  const isFilled = useWatch({ name: ['year', 'month'] }).some(Boolean);
  const lastYear = Number(formatter.getToday().slice(0, 4)) + (includesNextYear ? 1 : 0);
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(lastYear - index));
  const months = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

  function clearFields(): void {
    setValue('year', '');
    setValue('month', '');
    clearErrors(['year', 'month']);
  }

  return (
    <>
      <FieldRow>
        <SelectField
          name="year"
          label={t('join.moveInYear')}
          options={years.map((year) => ({ value: year, label: t('join.yearName', { year }) }))}
        />
        <SelectField
          name="month"
          label={t('join.moveInMonth')}
          options={months.map((month) => ({
            value: month,
            label: formatter.formatMonth(`${lastYear}-${month}`, 'monthName'),
          }))}
        />
      </FieldRow>
      {clearable && isFilled && (
        <Button variant="link" label={t('join.clearMoveIn')} onPress={clearFields} className="self-start" />
      )}
    </>
  );
}
