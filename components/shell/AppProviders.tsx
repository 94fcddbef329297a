import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from '@/components/ui/DialogProvider';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { persistOptions, queryClient } from '@/lib/api/query-client';
import { useSession } from '@/lib/api/session';
import { ProfileContext, useProfileQuery } from '@/lib/hooks/use-profile';
import { usePreferences } from '@/lib/stores/preferences';
import { ColorSchemeContext } from '@/lib/theme';

import { BannerHost } from './BannerHost';

function ProfileProvider({ children }: PropsWithChildren): ReactElement {
  const { data } = useProfileQuery();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  return <ProfileContext value={isSignedIn ? data : undefined}>{children}</ProfileContext>;
}

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = usePreferences(({ theme }) => (theme === 'system' ? systemScheme : theme));
  return (
    <GestureHandlerRootView>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeScope>
          <KeyboardProvider>
            <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
              <ProfileProvider>
                <BottomSheetModalProvider>
                  <DialogProvider>{children}</DialogProvider>
                </BottomSheetModalProvider>
              </ProfileProvider>
            </PersistQueryClientProvider>
          </KeyboardProvider>
          <BannerHost />
        </ThemeScope>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
}
