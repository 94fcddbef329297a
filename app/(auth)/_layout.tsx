import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { useSession } from '@/lib/api/session';

export default function AuthLayout(): ReactElement {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  return isSignedIn ? <Redirect href="/" /> : <AppStack />;
}
