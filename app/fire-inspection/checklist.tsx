import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistForm } from '@/components/fire-inspection/ChecklistForm';
import { QueryGate, SkeletonCards } from '@/components/ui';
import { useHouseholdFireInspection } from '@/lib/hooks/use-fire-inspections';

export default function FireChecklistRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate query={useHouseholdFireInspection()} title={t('fireInspection.title')} skeleton={<SkeletonCards />}>
      {({ inspection, answers }) =>
        inspection ? <ChecklistForm inspection={inspection} answers={answers} /> : <Redirect href="/fire-inspection" />
      }
    </QueryGate>
  );
}
