import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGate } from '@/components/shell/AccessGate';
import { AppStack } from '@/components/shell/AppStack';
import { useProfile } from '@/lib/hooks/use-profile';

/** The membership's status selects the screens, so a request, a cancellation and an approval need no navigation. */
function OnboardingStack(): ReactElement {
  const status = useProfile().membership?.status;
  if (status === 'verified') return <Redirect href="/" />;
  return (
    <AppStack>
      <Stack.Protected guard={status !== undefined}>
        <Stack.Screen name="waiting" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'pending'}>
        <Stack.Screen name="join/index" />
        <Stack.Screen name="join/[id]" />
      </Stack.Protected>
    </AppStack>
  );
}

export default function OnboardingLayout(): ReactElement {
  return (
    <AccessGate>
      <OnboardingStack />
    </AccessGate>
  );
}
