import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/lib/theme';

import { IconButton } from './Button';
import { Text } from './Text';

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

function renderBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function renderHandle(): ReactElement {
  return <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-skeleton" />;
}

/** A bottom sheet for choices. It is open while it is mounted: `{isOpen && <Sheet … />}`. Text input belongs on a screen. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheetRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.dismiss();
      return true;
    });
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      // The closing animation outlives this component, and must not close a sheet that opened meanwhile.
      onDismiss={() => isMountedRef.current && onClose()}
      maxDynamicContentSize={height * 0.85}
      backdropComponent={renderBackdrop}
      handleComponent={renderHandle}
      backgroundComponent={null}
      style={{ backgroundColor: palette.surface, borderTopLeftRadius: 24, borderTopRightRadius: 24 }}
    >
      <BottomSheetScrollView>
        <View role="dialog" aria-modal aria-label={title} className="gap-2 px-4" style={{ paddingBottom: bottom + 16 }}>
          <View className="flex-row items-center justify-between">
            <Text role="heading" variant="section" className="shrink">
              {title}
            </Text>
            <IconButton plain icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
