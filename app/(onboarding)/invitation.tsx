import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { ContactFields } from '@/components/members/ContactFields';
import { MoveInMonthFields, RelationField } from '@/components/members/MemberFields';
import { Card, Text } from '@/components/ui';
import { useRedeemInvitation } from '@/lib/hooks/use-members';
import { invitationSchema } from '@/lib/validations/membership';

export default function InvitationRoute(): ReactElement {
  const { t } = useTranslation();
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useSchemaForm(invitationSchema, { code, name: '', phone: '', year: '', month: '' });
  const redeem = useRedeemInvitation();
  return (
    <FormScreen
      form={form}
      title={t('join.invitationTitle')}
      subtitle={t('join.invitationSubtitle')}
      submitLabel={t('join.redeem')}
      onSubmit={redeem.mutateAsync}
    >
      <Card>
        <TextField
          name="code"
          label={t('join.code')}
          placeholder="ABCD-EFGH-JKLM"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
        />
      </Card>
      <ContactFields />
      <Card title={t('join.home')}>
        <Text variant="caption">{t('join.invitationHomeHint')}</Text>
        <RelationField />
        <MoveInMonthFields clearable />
      </Card>
    </FormScreen>
  );
}
