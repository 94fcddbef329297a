import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui';
import { useComplexSettings } from '@/lib/hooks/use-complexes';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { getWeekday, listWeekDates } from '@/lib/utils/dates';

import { dialPhoneNumber } from './dial';

/** The office's phone and hours. Renders nothing until they are loaded and set. It needs a membership. */
export function OfficeContact(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settings = useComplexSettings().data;
  if (!settings?.officePhone) return null;
  const { officePhone, officeWeekdays, officeOpensAt, officeClosesAt } = settings;
  const days = listWeekDates(formatter.getToday())
    .filter((date) => officeWeekdays.includes(getWeekday(date)))
    .map((date) => formatter.formatWeekday(date));
  return (
    <RowGroup>
      <Row
        icon="phone-outline"
        title={t('office.callOffice')}
        subtitle={`${officePhone}\n${days.join('·')} ${officeOpensAt}–${officeClosesAt}`}
        onPress={() => dialPhoneNumber(officePhone)}
      />
    </RowGroup>
  );
}
