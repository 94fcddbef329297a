import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, UnitFields, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { SessionRoster } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useBookForHousehold } from '@/lib/hooks/use-sessions';
import { navigateBack } from '@/lib/utils/navigation';
import { officeBookingSchema } from '@/lib/validations/facility';

import { formatSchedule } from './sessions';

export function OfficeBookingForm({ roster: { facilityName, session } }: { roster: SessionRoster }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const booking = useBookForHousehold(session.id);
  return (
    <FormScreen
      form={useSchemaForm(officeBookingSchema, { building: '', number: '' })}
      title={t('facilities.officeBooking')}
      subtitle={`${facilityName} · ${formatSchedule(formatter, session)}`}
      summary={t('facilities.officeBookingSummary')}
      submitLabel={t('facilities.book', { time: formatter.formatTime(session.startAt) })}
      onSubmit={(values) => booking.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <UnitFields />
      </Card>
    </FormScreen>
  );
}
