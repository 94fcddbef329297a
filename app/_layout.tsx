import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { LinkRestorer } from '@/components/links/LinkRestorer';
import { AppProviders } from '@/components/shell/AppProviders';
import { AppStack } from '@/components/shell/AppStack';
import { SessionServices } from '@/components/shell/SessionServices';
import { useSession } from '@/lib/api/session';
import { fonts } from '@/lib/theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const fontFiles = {
  [fonts.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fonts.semibold]: require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Waits for local storage and fonts only, so a relaunch draws the cached Home without the network. */
function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isRestoringCache = useIsRestoring();
  const isRestoringSession = useSession((session) => session.status === 'restoring');
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoringCache && !isRestoringSession;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <>
      <AppStack />
      <SessionServices />
      <LinkRestorer />
    </>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
