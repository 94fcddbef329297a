import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResidentFees } from '@/components/fees/ResidentFees';

export default function MonthFeesScreen(): ReactElement {
  return <ResidentFees month={useLocalSearchParams<{ month: string }>().month} />;
}
