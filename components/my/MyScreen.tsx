import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, RowGroup, Screen, Section, useDialogs } from '@/components/ui';
import { useSignOut } from '@/lib/hooks/use-auth';
import { useProfile, useUpdateProfile } from '@/lib/hooks/use-profile';

import { DisplaySettings } from './DisplaySettings';

/** The My tab, and the same settings as a detail screen for users without tabs. */
export function MyScreen({ kind }: { kind: 'tab' | 'detail' }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { confirmAction, promptText } = useDialogs();
  const signOut = useSignOut();
  const updateProfile = useUpdateProfile();

  function promptNickname(): void {
    void promptText({
      title: t('my.changeNickname'),
      message: t('auth.nicknameHint'),
      inputLabel: t('auth.nickname'),
      initialText: profile.nickname,
      maxLength: 20,
      confirmLabel: t('common.save'),
      onSubmit: (nickname) => updateProfile.mutateAsync({ nickname }),
    });
  }

  async function confirmSignOut(): Promise<void> {
    if (
      await confirmAction({
        title: t('my.signOutTitle'),
        message: t('my.signOutMessage'),
        confirmLabel: t('my.signOut'),
      })
    )
      signOut.mutate();
  }

  return (
    <Screen kind={kind} title={t('common.tabs.my')}>
      <RowGroup>
        <Row
          leading={<Avatar name={profile.nickname} size={56} />}
          title={profile.nickname}
          subtitle={profile.email}
          onPress={promptNickname}
        />
      </RowGroup>
      <DisplaySettings />
      <Section title={t('my.account')}>
        <RowGroup>
          <Row
            icon="bell-outline"
            tone="warning"
            title={t('my.notificationSettings')}
            onPress={() => router.push('/notifications/settings')}
          />
          <Row
            icon="lock-outline"
            tone="info"
            title={t('auth.changePassword')}
            onPress={() => router.push('/account/password')}
          />
          <Row icon="logout" tone="neutral" title={t('my.signOut')} onPress={confirmSignOut} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
