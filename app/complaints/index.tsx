import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComplaintCard } from '@/components/complaints/ComplaintCard';
import { ComplaintQueue } from '@/components/complaints/ComplaintQueue';
import { Button, ListScreen, SkeletonCards } from '@/components/ui';
import { useComplaints } from '@/lib/hooks/use-complaints';
import { useProfile } from '@/lib/hooks/use-profile';

function OwnComplaints({ isGuard }: { isGuard: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('complaints.title')}
      subtitle={t(isGuard ? 'complaints.guardSubtitle' : 'complaints.subtitle')}
      layout="cards"
      query={useComplaints()}
      renderItem={(complaint) => <ComplaintCard complaint={complaint} />}
      skeleton={<SkeletonCards />}
      empty={{
        icon: 'wrench-outline',
        title: t('complaints.emptyTitle'),
        message: t(isGuard ? 'complaints.guardEmptyMessage' : 'complaints.emptyMessage'),
      }}
      footer={<Button icon="plus" label={t('complaints.create')} onPress={() => router.push('/complaints/new')} />}
    />
  );
}

export default function ComplaintsRoute(): ReactElement {
  const { access } = useProfile();
  return access === 'manager' ? <ComplaintQueue /> : <OwnComplaints isGuard={access === 'guard'} />;
}
