import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ColorSchemeContext } from '@/lib/theme';

import { ThemeScope } from './ThemeScope';

type Props = PropsWithChildren<{ label: string; onRequestClose: () => void }>;

/** Covers the whole screen in the dark theme, whatever the user's theme is. It is open while it is mounted. */
export function DarkModal({ label, onRequestClose, children }: Props): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <ColorSchemeContext value="dark">
          <ThemeScope>
            <View className="flex-1 overflow-hidden bg-background">{children}</View>
          </ThemeScope>
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
