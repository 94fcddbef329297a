import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodForm } from '@/components/fire-inspection/PeriodForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useFireInspectionProgress } from '@/lib/hooks/use-fire-inspections';

export default function EditFireInspectionRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate
      query={useFireInspectionProgress(id)}
      title={t('fireInspection.manager.edit')}
      skeleton={<SkeletonForm fieldCount={2} />}
    >
      {({ inspection }) => <PeriodForm inspection={inspection} />}
    </QueryGate>
  );
}
