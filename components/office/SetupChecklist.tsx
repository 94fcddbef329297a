import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, ProgressBar, Row, Text } from '@/components/ui';
import { useHome } from '@/lib/hooks/use-home';

const steps = [
  { name: 'units', flag: 'hasUnits', href: '/manager/units', icon: 'office-building-outline' },
  { name: 'contact', flag: 'hasOfficePhone', href: '/manager/office', icon: 'phone-outline' },
  { name: 'invitations', flag: 'hasInvitedResidents', href: '/manager/invitations', icon: 'qrcode' },
] as const;

/** The first steps of a new complex. Home includes them only for a manager, and only until all are done. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const setup = useHome().data?.setup;
  if (!setup) return null;
  const doneCount = steps.filter(({ flag }) => setup[flag]).length;
  return (
    <Card title={t('office.setup.title')}>
      <Text variant="secondary">{t('office.setup.progress', { doneCount, stepCount: steps.length })}</Text>
      <ProgressBar value={doneCount} max={steps.length} label={t('office.setup.title')} />
      <View className="-mb-2">
        {steps.map(({ name, flag, href, icon }) => (
          <Row
            key={name}
            icon={setup[flag] ? 'check' : icon}
            tone={setup[flag] ? 'neutral' : 'primary'}
            title={t(`office.setup.${name}`)}
            subtitle={setup[flag] ? undefined : t(`office.setup.${name}Hint`)}
            trailing={setup[flag] ? <Badge tone="success" label={t('office.setup.done')} /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </View>
    </Card>
  );
}
