import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateCard } from '@/components/ui';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useAdapters } from '@/lib/adapters';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.report(error), [crashReporter, error]);
  return (
    <ThemeScope>
      <View className="flex-1 justify-center bg-background p-4">
        <StateCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.errors.internal')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </View>
    </ThemeScope>
  );
}
