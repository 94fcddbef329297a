import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { useSession } from '@/lib/api/session';
import { useSessionRevocation } from '@/lib/hooks/use-auth';

export default function AuthLayout(): ReactElement {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  useSessionRevocation();
  return isSignedIn ? <Redirect href="/" /> : <AppStack />;
}
