import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { PlateCheck } from '@/lib/api/generated/madang.schemas';
import { toneColors, usePalette } from '@/lib/theme';
import { getVerdict } from '@/lib/utils/parking';

import { verdictAppearances } from './appearance';
import { Plate } from './Plate';

/** The result on a solid colour, so that it can be read in sunlight. */
export function PlateVerdict({ check }: { check: PlateCheck }): ReactElement {
  const { t } = useTranslation();
  const verdict = getVerdict(check);
  const { icon, tone } = verdictAppearances[verdict];
  const backgroundColor = usePalette()[toneColors[tone].foreground];
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="items-center gap-3 rounded-card p-5"
      style={{ backgroundColor }}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={36} color="onAccent" />
        <Text variant="figure" color="onAccent" className="shrink">
          {t(`parking.check.results.${verdict}.title`)}
        </Text>
      </View>
      <Plate large plate={check.plate} />
      <Text strong color="onAccent" className="text-center">
        {t(`parking.check.results.${verdict}.message`)}
      </Text>
    </View>
  );
}
