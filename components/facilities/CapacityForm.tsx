import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, NumberField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { SessionRoster } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useSetCapacity } from '@/lib/hooks/use-sessions';
import { navigateBack } from '@/lib/utils/navigation';
import { capacitySchema } from '@/lib/validations/facility';

import { formatSchedule } from './sessions';

export function CapacityForm({ roster: { facilityName, session } }: { roster: SessionRoster }): ReactElement {
  const { t } = useTranslation();
  const save = useSetCapacity(session.id);
  return (
    <FormScreen
      form={useSchemaForm(capacitySchema, { capacity: session.capacity })}
      title={t('facilities.changeCapacity')}
      subtitle={`${facilityName} · ${formatSchedule(useFormatter(), session)}`}
      submitLabel={t('common.save')}
      onSubmit={(values) => save.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <NumberField
          name="capacity"
          label={t('facilities.fields.capacity')}
          suffix={t('facilities.fields.personUnit')}
          hint={t('facilities.capacityHint', { count: session.bookedCount })}
        />
      </Card>
    </FormScreen>
  );
}
