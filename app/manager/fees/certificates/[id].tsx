import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CertificateScreen } from '@/components/fees/CertificateScreen';

export default function HouseholdCertificateScreen(): ReactElement {
  return <CertificateScreen householdId={useLocalSearchParams<{ id: string }>().id} />;
}
