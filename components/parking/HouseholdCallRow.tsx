import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '@/components/ui';
import type { UnitAddress } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';

/** For staff: the household that a car belongs to or visits, with a button to call it. */
export function HouseholdCallRow({ unit, subtitle }: { unit: UnitAddress; subtitle: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="home-outline"
      title={useFormatter().formatUnit(unit)}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="phone-outline"
          label={t('calls.household.title')}
          onPress={() => router.push({ pathname: '/calls/household', params: { ...unit } })}
        />
      }
    />
  );
}
