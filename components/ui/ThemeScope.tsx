import { vars } from 'nativewind';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/lib/theme';
import { TextScaleContext, usePreferredTextScale } from '@/lib/theme/text-scale';

/** Defines the text scale and the colour variables behind the class names. The root and each native Modal need one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]))),
    [palette],
  );
  return (
    <View className="flex-1" style={variables}>
      <TextScaleContext value={usePreferredTextScale()}>{children}</TextScaleContext>
    </View>
  );
}
