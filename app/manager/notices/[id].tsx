import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeForm } from '@/components/notices/NoticeForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { usePrefetchBuildings } from '@/lib/hooks/use-complexes';
import { useNotice } from '@/lib/hooks/use-notices';

export default function EditNoticeRoute(): ReactElement {
  const { t } = useTranslation();
  usePrefetchBuildings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useNotice(id)} title={t('notices.edit')} skeleton={<SkeletonForm />}>
      {(notice) => <NoticeForm notice={notice} />}
    </QueryGate>
  );
}
