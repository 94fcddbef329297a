import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassSkeleton } from '@/components/parking/ParkingSkeletons';
import { PassDetail } from '@/components/parking/PassDetail';
import { QueryGate } from '@/components/ui';
import { useVisitorPass } from '@/lib/hooks/use-visitors';

export default function VisitorRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitorPass(id);
  return (
    <QueryGate query={query} title={t('parking.visitors.detailTitle')} skeleton={<PassSkeleton />}>
      {(pass) => <PassDetail pass={pass} onRefresh={query.refetch} />}
    </QueryGate>
  );
}
