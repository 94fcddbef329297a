import { Redirect, router, useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StateCard } from '@/components/ui';
import type { Access } from '@/lib/api/generated/madang.schemas';
import { useSession } from '@/lib/api/session';
import { ProfileContext, useProfileQuery } from '@/lib/hooks/use-profile';
import { usePreferences } from '@/lib/stores/preferences';

import { AppStack } from './AppStack';

function ProfilePlaceholder(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="root" title={t('common.appName')}>
      <QueryState query={useProfileQuery()}>{() => null}</QueryState>
    </Screen>
  );
}

function AccessRefusal({ access }: { access: Access }): ReactElement {
  const { t } = useTranslation();
  const reason =
    access === 'user' || access === 'applicant' ? 'unverified' : access === 'incoming' ? 'incoming' : 'role';
  const action = { label: t(`common.refusal.${reason}.action`), onPress: () => router.replace('/') };
  return (
    <Screen>
      <StateCard
        icon="shield-lock-outline"
        tone="warning"
        title={t(`common.refusal.${reason}.title`)}
        message={t(`common.refusal.${reason}.message`)}
        action={action}
      />
    </Screen>
  );
}

type Props = PropsWithChildren<{
  /** The allowed levels. Without it, every signed-in user is allowed. */
  access?: Access[];
}>;

/** Guards a route directory from its `_layout.tsx`, or one screen. Without children it renders the directory's stack. */
export function AccessGate({ access, children = <AppStack /> }: Props): ReactNode {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const introductionSeen = usePreferences((preferences) => preferences.introductionSeen);
  const profile = use(ProfileContext);
  const isFocused = useIsFocused();
  if (!isSignedIn) return isFocused && <Redirect href={introductionSeen ? '/sign-in' : '/introduction'} />;
  if (!profile) return <ProfilePlaceholder />;
  if (access && !access.includes(profile.access)) return <AccessRefusal access={profile.access} />;
  return children;
}
