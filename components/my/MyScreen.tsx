import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { UserAvatar } from '@/components/profile/UserAvatar';
import { Row, RowGroup, Screen, Section, useDialogs } from '@/components/ui';
import { invalidateTopics } from '@/lib/api/query-client';
import { useSignOut } from '@/lib/hooks/use-auth';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useProfile } from '@/lib/hooks/use-profile';

import { DisplaySettings } from './DisplaySettings';

/** The My tab, and the same settings as a detail screen for users without tabs. */
export function MyScreen({ kind }: { kind: 'tab' | 'detail' }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { nickname, email, photoUrl, access, membership } = useProfile();
  const { confirmAction } = useDialogs();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const options = { title: t('my.signOutTitle'), message: t('my.signOutMessage'), confirmLabel: t('my.signOut') };
    if (await confirmAction(options)) signOut.mutate();
  }

  return (
    <Screen kind={kind} title={t('common.tabs.my')} onRefresh={() => invalidateTopics(['profile'])}>
      <RowGroup>
        <Row
          leading={<UserAvatar name={nickname} photoUrl={photoUrl} size={56} />}
          title={nickname}
          subtitle={email}
          onPress={() => router.push('/account/profile')}
        />
        {membership?.status === 'verified' && membership.unit && (
          <Row
            icon="home-outline"
            title={t('my.household.title')}
            subtitle={`${membership.complex.name} ${formatter.formatUnit(membership.unit)}`}
            onPress={() => router.push('/account/household')}
          />
        )}
        {(access === 'manager' || access === 'guard') && (
          <Row
            icon="badge-account-outline"
            title={t(`office.staff.roles.${access}`)}
            subtitle={membership?.complex.name}
          />
        )}
      </RowGroup>
      <Section title={t('my.settings')}>
        <RowGroup>
          <Row
            icon="bell-outline"
            tone="warning"
            title={t('my.notificationSettings')}
            onPress={() => router.push('/notifications/settings')}
          />
          <Row
            icon="shield-check-outline"
            tone="success"
            title={t('my.permissions.title')}
            onPress={() => router.push('/account/permissions')}
          />
          <Row
            icon="cellphone-link"
            tone="info"
            title={t('my.devices.title')}
            onPress={() => router.push('/account/devices')}
          />
        </RowGroup>
      </Section>
      <DisplaySettings />
      <Section title={t('my.help')}>
        <RowGroup>
          {membership && (
            <Row
              icon="card-account-phone-outline"
              title={t('join.contacts')}
              onPress={() => router.push('/contacts')}
            />
          )}
          <Row
            icon="lifebuoy"
            tone="info"
            title={t('my.support.title')}
            subtitle={t('my.support.subtitle')}
            onPress={() => router.push('/account/support')}
          />
        </RowGroup>
      </Section>
      <Section title={t('my.account')}>
        <RowGroup>
          <Row
            icon="lock-outline"
            tone="info"
            title={t('auth.changePassword')}
            onPress={() => router.push('/account/password')}
          />
          <Row icon="logout" tone="neutral" title={t('my.signOut')} trailing={false} onPress={confirmSignOut} />
          <Row
            icon="account-remove-outline"
            tone="danger"
            titleColor="danger"
            title={t('my.deletion.title')}
            onPress={() => router.push('/account/delete')}
          />
        </RowGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
