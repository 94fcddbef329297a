import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { type FrameProps, ScreenFrame, ScreenTitle, useBottomPadding, useRefresh } from './ScreenFrame';

/** Keeps the focused field above the pinned footer. */
const KEYBOARD_CLEARANCE = 130;

type Props = PropsWithChildren<FrameProps & { onRefresh?: () => Promise<unknown> }>;

/** A scrolling screen whose children are spaced as cards. */
export function Screen({ onRefresh, children, ...frame }: Props): ReactElement {
  const refresh = useRefresh(onRefresh);
  const paddingBottom = useBottomPadding(frame);
  return (
    <ScreenFrame {...frame}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refresh} />}
      >
        <View className="gap-3 px-4" style={{ paddingBottom }}>
          {(frame.kind ?? 'detail') === 'detail' && <ScreenTitle {...frame} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
