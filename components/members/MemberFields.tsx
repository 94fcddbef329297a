import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipsField, SelectField } from '@/components/form';
import { MemberRelation } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

const YEAR_COUNT = 55;

/** The field `relation`. */
export function RelationField({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const options = Object.values(MemberRelation).map((value) => ({ value, label: t(`members.relations.${value}`) }));
  return <ChipsField name="relation" label={t('members.relation')} hint={hint} options={options} />;
}

/** The fields `year` and `month`, as zero-padded text. */
export function MoveInMonthFields(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentYear = Number(formatter.getToday().slice(0, 4));
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(currentYear - index));
  const months = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <SelectField
          name="year"
          label={t('join.moveInYear')}
          options={years.map((year) => ({ value: year, label: t('join.yearName', { year }) }))}
        />
      </View>
      <View className="flex-1">
        <SelectField
          name="month"
          label={t('join.moveInMonth')}
          options={months.map((month) => ({
            value: month,
            label: formatter.formatMonth(`${currentYear}-${month}`, 'monthName'),
          }))}
        />
      </View>
    </View>
  );
}
