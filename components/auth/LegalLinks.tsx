import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui';
import { buildApiUrl } from '@/lib/api/client';

export function LegalLinks(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      {(['terms', 'privacy'] as const).map((page) => (
        <Button
          key={page}
          variant="link"
          label={t(`auth.${page}`)}
          onPress={() => Linking.openURL(buildApiUrl(`/legal/${page}?language=${i18n.language}`))}
        />
      ))}
    </View>
  );
}
