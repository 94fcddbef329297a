import { Redirect } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { invalidateTopics } from '@/lib/api/query-client';

/** The link of an incoming call's notification. CallOverlay shows the call if it still rings, above the history. */
export default function RingingCallRoute(): ReactElement {
  useEffect(() => void invalidateTopics(['calls']), []);
  return <Redirect href="/calls" />;
}
