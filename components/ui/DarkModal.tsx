import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ColorSchemeContext } from '@/lib/theme';

import { ThemeScope } from './ThemeScope';

type Props = PropsWithChildren<{ label: string; onRequestClose?: () => void }>;

/** Covers everything, dialogs and banners included, in the dark theme. It is open while it is mounted. */
export function DarkModal({ label, onRequestClose, children }: Props): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <ColorSchemeContext value="dark">
        <ThemeScope>
          <View className="flex-1 overflow-hidden bg-background" onAccessibilityEscape={onRequestClose}>
            {children}
          </View>
        </ThemeScope>
      </ColorSchemeContext>
    </GestureHandlerRootView>
  );
  // iOS does not present a Modal while another one is open.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onRequestClose?.()}
    >
      {content}
    </Modal>
  );
}
