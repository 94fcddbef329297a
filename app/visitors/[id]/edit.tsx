import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassForm } from '@/components/parking/PassForm';
import { AccessGate } from '@/components/shell/AccessGate';
import { QueryGate } from '@/components/ui';
import { useVisitorPass } from '@/lib/hooks/use-visitors';

export default function EditVisitorRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccessGate access={['resident']}>
      <QueryGate query={useVisitorPass(id)} title={t('parking.visitors.edit')}>
        {(pass) => <PassForm pass={pass} />}
      </QueryGate>
    </AccessGate>
  );
}
