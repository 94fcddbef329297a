import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { usePalette } from '@/lib/theme';

/** Screens draw their own header. */
export function AppStack({ children }: PropsWithChildren): ReactElement {
  const contentStyle = { backgroundColor: usePalette().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
