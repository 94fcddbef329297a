import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useSchemaForm } from '@/components/form';
import { ProfilePhotoCard } from '@/components/my/ProfilePhotoCard';
import { Card } from '@/components/ui';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';
import { nicknameSchema } from '@/lib/validations/office';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(nicknameSchema, { nickname: useProfile().nickname });
  const update = useUpdateProfile();
  return (
    <FormScreen
      form={form}
      title={t('my.profile.title')}
      subtitle={t('my.profile.subtitle')}
      submitLabel={t('common.save')}
      onSubmit={(values) => update.mutateAsync(values).then(navigateBack)}
    >
      <ProfilePhotoCard />
      <Card>
        <TextField name="nickname" label={t('auth.nickname')} maxLength={20} />
      </Card>
    </FormScreen>
  );
}
