import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormScreen, TextField, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import { RemovalButton } from '@/components/ui/RemovalButton';
import type { FireInspection } from '@/lib/api/generated/madang.schemas';
import { useDeleteFireInspection, useSaveFireInspection } from '@/lib/hooks/use-fire-inspections';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { navigateBack } from '@/lib/utils/navigation';
import { fireInspectionSchema } from '@/lib/validations/fire-inspection';

/** Opens a period, or edits `inspection`. */
export function PeriodForm({ inspection }: { inspection?: FireInspection }): ReactElement {
  const { t } = useTranslation();
  const today = useFormatter().getToday();
  const save = useSaveFireInspection(inspection?.id);
  const deletion = useDeleteFireInspection();
  const form = useSchemaForm(fireInspectionSchema, {
    title: t('fireInspection.manager.defaultTitle', { year: today.slice(0, 4) }),
    dueDate: '',
    ...inspection,
  });
  const returnToList = (): void => router.dismissTo('/manager/fire-inspections');
  return (
    <FormScreen
      form={form}
      title={t(inspection ? 'fireInspection.manager.edit' : 'fireInspection.manager.open')}
      actions={
        inspection && (
          <RemovalButton
            title={t('fireInspection.manager.deleteTitle')}
            message={t('fireInspection.manager.deleteMessage')}
            onConfirm={() => deletion.mutate(inspection.id, { onSuccess: returnToList })}
          />
        )
      }
      confirmsDiscard={deletion.isIdle || deletion.isError}
      summary={inspection ? undefined : t('fireInspection.manager.openSummary')}
      submitLabel={t(inspection ? 'common.save' : 'fireInspection.manager.open')}
      onSubmit={(values) => save.mutateAsync(values).then(navigateBack)}
    >
      <Card>
        <TextField name="title" label={t('fireInspection.manager.titleField')} maxLength={60} />
        <DateField
          name="dueDate"
          label={t('fireInspection.manager.dueDate')}
          minDate={inspection ? undefined : today}
        />
      </Card>
    </FormScreen>
  );
}
