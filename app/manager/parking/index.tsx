import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Screen } from '@/components/ui';

const sections = [
  { name: 'households', icon: 'home-city-outline', tone: 'primary' },
  { name: 'claims', icon: 'car-multiple', tone: 'warning' },
  { name: 'charges', icon: 'file-table-outline', tone: 'success' },
  { name: 'settings', icon: 'tune-variant', tone: 'info' },
  { name: 'cameras', icon: 'cctv', tone: 'neutral' },
] as const;

export default function ParkingManagementRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('parkingStaff.manage.title')}>
      <RowGroup>
        {sections.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`parkingStaff.${name}.title`)}
            subtitle={t(`parkingStaff.${name}.subtitle`)}
            onPress={() => router.push(`/manager/parking/${name}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
