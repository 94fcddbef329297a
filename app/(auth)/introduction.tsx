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
      <View className="gap-4 overflow-hidden rounded-dialog bg-primarySoft px-6 pt-6">
        <View className="flex-row items-center gap-3">
          <Logo size={44} />
          <Text variant="title" color="primary">
            {t('common.appName')}
          </Text>
        </View>
        <Text role="heading" variant="figure">
          {t('auth.introduction.headline')}
        </Text>
        <View className="items-end">
          <Skyline width={130} color={palette.primary} />
        </View>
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
