import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/lib/hooks/use-online';
import { navigateBack } from '@/lib/utils/navigation';

import { IconButton } from './Button';
import { Callout } from './Callout';
import { Text } from './Text';

const TAB_BAR_CLEARANCE = 104;
/** A title that does not scroll away must leave room for the content. */
const FIXED_TITLE_MAX_SCALE = 1.3;

export type FrameProps = {
  title?: string;
  subtitle?: string;
  /** A `tab` leaves room for the tab bar. Like a `root` screen it has no back button, and its actions stand beside the title. */
  kind?: 'detail' | 'tab' | 'root';
  /** IconButtons on the right of the header. */
  actions?: ReactNode;
  /** Content between the back button and the actions, such as a MonthSelector. */
  headerCenter?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
};

export function ScreenTitle({ title, subtitle, kind = 'detail' }: FrameProps): ReactElement | null {
  if (title === undefined) return null;
  const maxScale = kind === 'detail' ? undefined : FIXED_TITLE_MAX_SCALE;
  return (
    <View className="shrink">
      <Text role="heading" variant="title" maxFontSizeMultiplier={maxScale}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" maxFontSizeMultiplier={maxScale}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** The fixed parts of a screen: safe area, offline banner, header and footer. */
export function ScreenFrame(props: PropsWithChildren<FrameProps>): ReactElement {
  const { kind = 'detail', actions, headerCenter, footer, onBack = navigateBack, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useOnline();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top + 12 }}>
      {!isOnline && (
        <View role="alert" className="px-4 pb-3">
          <Callout tone="warning" icon="wifi-off" message={t('common.offlineBanner')} />
        </View>
      )}
      <View className="flex-row items-center justify-between gap-2 px-4 pb-3">
        {kind === 'detail' ? (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        ) : (
          <ScreenTitle {...props} />
        )}
        {headerCenter ? <View className="flex-1">{headerCenter}</View> : null}
        <View className="min-w-12 flex-row justify-end gap-2">{actions}</View>
      </View>
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The padding that keeps scrolled content clear of the tab bar or the home indicator. */
export function useBottomPadding({ kind, footer }: FrameProps): number {
  const { bottom } = useSafeAreaInsets();
  if (footer) return 24;
  return bottom + (kind === 'tab' ? TAB_BAR_CLEARANCE : 24);
}

/** Pull-to-refresh state. Background refetches show no spinner, and neither does a pull while offline. */
export function useRefresh(refetch?: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [isRefreshing, setRefreshing] = useState(false);
  const isOnline = useOnline();
  function onRefresh(): void {
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  }
  return { refreshing: isRefreshing && isOnline, onRefresh };
}
