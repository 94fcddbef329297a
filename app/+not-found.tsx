import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StateCard } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.refusal.role.action'), onPress: () => router.replace('/') };
  return (
    <Screen>
      <StateCard
        icon="map-marker-question-outline"
        tone="neutral"
        title={t('common.errors.not_found')}
        message={t('common.notFoundHint')}
        action={action}
      />
    </Screen>
  );
}
