import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import type { DistanceOrigin } from '@/lib/hooks/use-distance-origin';
import { useLargeText } from '@/lib/hooks/use-large-text';

const labels = { phone: 'nearby.fromPhone', complex: 'nearby.fromComplex', noPosition: 'nearby.noPosition' } as const;

/** Says where distances are measured from, and offers the phone's position. */
export function OriginBar({ origin }: { origin: DistanceOrigin }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <View className="-my-2 min-h-12 flex-row flex-wrap items-center gap-x-1.5">
      <Icon
        name={origin.source === 'phone' ? 'crosshairs-gps' : 'office-building-marker-outline'}
        size={18}
        color="textSecondary"
      />
      <Text variant="secondary" className={isLargeText ? 'w-5/6 pt-2' : 'flex-1'}>
        {t(labels[origin.source])}
      </Text>
      {origin.requestLocation && (
        <Button variant="link" label={t('nearby.useLocation')} onPress={origin.requestLocation} />
      )}
    </View>
  );
}
