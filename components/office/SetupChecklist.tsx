import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ProgressBar, Row, Text } from '@/components/ui';
import { useBuildings, useComplexSettings } from '@/lib/hooks/use-complexes';
import { useProfile } from '@/lib/hooks/use-profile';

function ManagerChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const buildings = useBuildings().data;
  const settings = useComplexSettings().data;
  if (!buildings || !settings) return null;

  const steps = [
    {
      href: '/manager/units',
      icon: 'office-building-outline',
      title: t('office.setup.units'),
      subtitle: t('office.setup.unitsHint'),
      isDone: buildings.length > 0,
    },
    {
      href: '/manager/office',
      icon: 'phone-outline',
      title: t('office.setup.contact'),
      subtitle: t('office.settings.subtitle'),
      isDone: settings.officePhone !== '',
    },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Card title={t('office.setup.title')}>
      <Text variant="secondary">{t('office.setup.message')}</Text>
      <ProgressBar value={doneCount} max={steps.length} label={t('office.setup.title')} />
      <View className="-mb-2">
        {steps.map(({ href, isDone, ...content }) => (
          <Row
            key={href}
            {...content}
            trailing={isDone ? <Badge tone="success" label={t('office.setup.done')} /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </View>
    </Card>
  );
}

/** The first steps for a new complex. Renders nothing for a guard, or once units exist and the office phone is set. */
export function SetupChecklist(): ReactElement | null {
  return useProfile().access === 'manager' ? <ManagerChecklist /> : null;
}
