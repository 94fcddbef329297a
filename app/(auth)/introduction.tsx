import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/shell/Logo';
import { Skyline } from '@/components/shell/Skyline';
import { Button, Row, RowGroup, Screen, Text } from '@/components/ui';
import { usePreferences } from '@/lib/stores/preferences';
import { usePalette } from '@/lib/theme';

const highlights = [
  { key: 'door', icon: 'door-open', tone: 'primary' },
  { key: 'fees', icon: 'receipt-text-outline', tone: 'warning' },
  { key: 'neighbours', icon: 'forum-outline', tone: 'info' },
] as const;

function leaveIntroduction(isNewUser: boolean): void {
  usePreferences.setState({ introductionSeen: true });
  router.replace('/sign-in');
  if (isNewUser) router.push('/sign-up');
}

export default function IntroductionRoute(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const footer = (
    <>
      <Button label={t('auth.introduction.start')} onPress={() => leaveIntroduction(true)} />
      <Button variant="link" label={t('auth.introduction.haveAccount')} onPress={() => leaveIntroduction(false)} />
    </>
  );
  return (
    <Screen kind="root" footer={footer}>
      <View className="min-h-72 gap-4 overflow-hidden rounded-dialog bg-primarySoft p-6">
        <View className="absolute bottom-0 right-5">
          <Skyline width={140} color={palette.primary} />
        </View>
        <Logo size={56} />
        <Text role="heading" variant="figure">
          {t('auth.introduction.headline')}
        </Text>
        <Text strong color="primary">
          {t('common.appName')}
        </Text>
      </View>
      <RowGroup>
        {highlights.map(({ key, icon, tone }) => (
          <Row
            key={key}
            icon={icon}
            tone={tone}
            title={t(`auth.introduction.${key}`)}
            subtitle={t(`auth.introduction.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
