import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useAdapters } from '@/lib/adapters';

/** Stands in for the photo sources when both the camera and the library are denied. */
export function PhotoPermissionHint(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-control bg-surfaceMuted px-4 py-2">
      <Text variant="secondary" color="text" className="shrink grow basis-40">
        {t('media.noSources')}
      </Text>
      <Button variant="link" label={t('common.openSettings')} onPress={() => void openSettings()} />
    </View>
  );
}
