import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallRow } from '@/components/calls/CallRow';
import { OfficeCallCard } from '@/components/calls/OfficeCallCard';
import { useCallBack } from '@/components/calls/use-call-back';
import { PermissionPrompt } from '@/components/notifications/PermissionPrompt';
import { Button, ListScreen, Text } from '@/components/ui';
import { useCallHistory } from '@/lib/hooks/use-calls';
import { useProfile } from '@/lib/hooks/use-profile';

export default function CallsRoute(): ReactElement {
  const { t } = useTranslation();
  const isResident = useProfile().access === 'resident';
  const callBack = useCallBack();
  return (
    <ListScreen
      title={t('calls.title')}
      subtitle={t('calls.subtitle')}
      header={
        <>
          {isResident && <OfficeCallCard />}
          <PermissionPrompt message={t('calls.needsNotifications')} />
          <Text role="heading" variant="section" className="pt-3">
            {t('calls.history.title')}
          </Text>
        </>
      }
      query={useCallHistory()}
      renderItem={(call) => <CallRow call={call} onCallBack={callBack} />}
      empty={{ icon: 'phone-outline', title: t('calls.history.emptyTitle'), message: t('calls.history.emptyMessage') }}
      footer={
        !isResident && (
          <Button icon="phone" label={t('calls.household.title')} onPress={() => router.push('/calls/household')} />
        )
      }
    />
  );
}
