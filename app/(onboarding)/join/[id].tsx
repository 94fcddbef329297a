import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, UnitFields, useSchemaForm } from '@/components/form';
import { ContactFields } from '@/components/members/ContactFields';
import { MoveInMonthFields, RelationField } from '@/components/members/MemberFields';
import { Card, Text } from '@/components/ui';
import { useRequestMembership } from '@/lib/hooks/use-members';
import { joinSchema } from '@/lib/validations/membership';

export default function UnitRequestRoute(): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const form = useSchemaForm(joinSchema, { building: '', number: '', name: '', phone: '', year: '', month: '' });
  const request = useRequestMembership();
  return (
    <FormScreen
      form={form}
      title={name ?? t('join.title')}
      subtitle={t('join.unitSubtitle')}
      submitLabel={t('join.submit')}
      onSubmit={(values) => request.mutateAsync({ ...values, complexId: id })}
    >
      <Card title={t('join.home')}>
        <UnitFields complexId={id} />
        <RelationField />
        <MoveInMonthFields clearable includesNextYear />
        <Text variant="caption">{t('join.moveInHint')}</Text>
      </Card>
      <ContactFields />
    </FormScreen>
  );
}
