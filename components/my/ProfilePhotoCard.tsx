import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAttachmentUpload } from '@/components/media';
import { PhotoPermissionHint } from '@/components/media/PhotoPermissionHint';
import { useAttachmentSources } from '@/components/media/use-attachment-sources';
import { UserAvatar } from '@/components/profile/UserAvatar';
import { Button, Card, useDialogs } from '@/components/ui';
import type { LocalFile } from '@/lib/adapters/types/core';
import { useChangeProfilePhoto } from '@/lib/hooks/use-account';
import { useProfile } from '@/lib/hooks/use-profile';

/** Saves a photo as soon as it is picked. */
export function ProfilePhotoCard(): ReactElement {
  const { t } = useTranslation();
  const { nickname, photoUrl } = useProfile();
  const { showActions } = useDialogs();
  const sources = useAttachmentSources();
  const { uploadAttachments, progress } = useAttachmentUpload();
  const changePhoto = useChangeProfilePhoto();

  async function savePhoto(files: LocalFile[]): Promise<void> {
    // A failed upload has shown its banner.
    const [url] = await uploadAttachments(files).catch(() => []);
    if (url) changePhoto.mutate(url);
  }

  function chooseSource(): void {
    const actions = sources.map(({ label, icon, pickFiles }) => ({
      label,
      icon,
      onPress: () => void pickFiles(1).then(savePhoto),
    }));
    showActions({ title: t('my.profile.changePhoto'), actions });
  }

  return (
    <Card className="items-center">
      <UserAvatar name={nickname} photoUrl={photoUrl} size={96} />
      {sources.length > 0 ? (
        <Button
          variant="soft"
          icon="camera-outline"
          label={t('my.profile.changePhoto')}
          loading={progress !== undefined || changePhoto.isPending}
          onPress={chooseSource}
        />
      ) : (
        <View className="self-stretch">
          <PhotoPermissionHint />
        </View>
      )}
      {photoUrl && (
        <Button variant="link" label={t('my.profile.removePhoto')} onPress={() => changePhoto.mutate(undefined)} />
      )}
    </Card>
  );
}
