import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DealForm } from '@/components/shop/DealForm';
import { QueryGate, SkeletonForm } from '@/components/ui';
import { useDeal } from '@/lib/hooks/use-deals';

export default function EditDealRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useDeal(id)} title={t('shop.edit')} skeleton={<SkeletonForm />}>
      {(deal) => <DealForm deal={deal} />}
    </QueryGate>
  );
}
