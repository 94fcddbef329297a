import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useComplexSettings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getWeekday, listWeekDates } from '@/lib/utils/dates';
import { dialNumber } from '@/lib/utils/dialer';

/** The office's phone and hours. Renders nothing until they are loaded and set. It needs a membership. */
export function OfficeContact(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useComplexSettings().data;
  if (!settings?.officePhone) return null;
  const { officePhone, officeWeekdays, officeOpensAt, officeClosesAt } = settings;
  const openDates = listWeekDates(formatter.getToday()).filter((date) => officeWeekdays.includes(getWeekday(date)));
  const names = openDates.map((date) => formatter.formatWeekday(date));
  const isRange = names.length > 2 && Math.max(...officeWeekdays) - Math.min(...officeWeekdays) === names.length - 1;
  const days = isRange ? `${names[0]}–${names.at(-1)}` : names.join('·');
  return (
    <RowGroup>
      <Row
        icon="phone-outline"
        title={t('office.callOffice')}
        subtitle={`${officePhone}\n${days} ${officeOpensAt}–${officeClosesAt}`}
        onPress={() => dialNumber(officePhone)}
      />
    </RowGroup>
  );
}
