import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';
import { TabBar } from '@/components/shell/TabBar';
import { useProfile } from '@/lib/hooks/use-profile';

function MemberTabs(): ReactElement {
  const { access } = useProfile();
  if (access === 'user') return <Redirect href="/join" />;
  if (access === 'applicant') return <Redirect href="/waiting" />;
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

export default function TabsLayout(): ReactElement {
  return (
    <AccessGate>
      <MemberTabs />
    </AccessGate>
  );
}
