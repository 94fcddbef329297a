import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, useSchemaForm } from '@/components/form';
import { Card } from '@/components/ui';
import type { MoveInMonthInput } from '@/lib/api/generated/madang.schemas';
import { navigateBack } from '@/lib/utils/navigation';
import { moveInMonthSchema } from '@/lib/validations/membership';

import { MoveInMonthFields } from './MemberFields';

type Props = {
  title: string;
  subtitle: string;
  summary: string;
  initialDate?: string;
  onSave: (input: MoveInMonthInput) => Promise<void>;
};

export function MoveInMonthForm({ initialDate = '', onSave, ...texts }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(moveInMonthSchema, { year: initialDate.slice(0, 4), month: initialDate.slice(5, 7) });
  return (
    <FormScreen
      form={form}
      {...texts}
      submitLabel={t('common.save')}
      onSubmit={(values) => onSave(values).then(navigateBack)}
    >
      <Card>
        <MoveInMonthFields />
      </Card>
    </FormScreen>
  );
}
