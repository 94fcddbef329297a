import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassDetail } from '@/components/parking/PassDetail';
import { QueryGate } from '@/components/ui';
import { useVisitorPass } from '@/lib/hooks/use-visitors';

export default function VisitorRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryGate query={useVisitorPass(id)} title={t('parking.visitors.detailTitle')}>
      {(pass) => <PassDetail pass={pass} />}
    </QueryGate>
  );
}
