import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { ResidentFees } from '@/components/fees/ResidentFees';
import { useFeeHistory } from '@/lib/hooks/use-fees';

/** Opens the latest month's own route, which marks its notification as read. */
export default function LatestFeesScreen(): ReactElement {
  const { data, fetchStatus } = useFeeHistory();
  const latestMonth = data?.statements[0]?.summary.month;
  return latestMonth && fetchStatus !== 'fetching' ? <Redirect href={`/fees/${latestMonth}`} /> : <ResidentFees />;
}
