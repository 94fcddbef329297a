import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, SwitchField, TextField, useSchemaForm } from '@/components/form';
import { Callout, Card, Row, RowGroup, useDialogs } from '@/components/ui';
import type { AccountDeletionInput } from '@/lib/api/generated/madang.schemas';
import { useDeleteAccount } from '@/lib/hooks/use-account';
import { useProfile } from '@/lib/hooks/use-profile';
import { accountDeletionSchema } from '@/lib/validations/office';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation();
  const { access } = useProfile();
  const { confirmAction } = useDialogs();
  const form = useSchemaForm(accountDeletionSchema, { password: '', deleteContent: false });
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion(input: AccountDeletionInput): Promise<void> {
    const options = {
      title: t('my.deletion.confirmTitle'),
      message: t('my.deletion.subtitle'),
      confirmLabel: t('common.delete'),
    };
    if (await confirmAction({ ...options, destructive: true })) await deleteAccount.mutateAsync(input);
  }

  return (
    <FormScreen
      form={form}
      confirmsDiscard={false}
      title={t('my.deletion.title')}
      subtitle={t('my.deletion.subtitle')}
      submitLabel={t('my.deletion.title')}
      submitVariant="danger"
      onSubmit={confirmDeletion}
    >
      {access === 'manager' && <Callout tone="warning" message={t('my.deletion.managerHint')} />}
      <RowGroup>
        <Row
          icon="delete-outline"
          tone="danger"
          title={t('my.deletion.removed')}
          subtitle={t('my.deletion.removedDetail')}
        />
        <Row
          icon="archive-outline"
          tone="neutral"
          title={t('my.deletion.kept')}
          subtitle={t('my.deletion.keptDetail')}
        />
      </RowGroup>
      <RowGroup>
        <SwitchField
          name="deleteContent"
          label={t('my.deletion.deleteContent')}
          hint={t('my.deletion.deleteContentHint')}
        />
      </RowGroup>
      <Card>
        <TextField name="password" label={t('my.deletion.password')} secureTextEntry autoComplete="current-password" />
      </Card>
    </FormScreen>
  );
}
