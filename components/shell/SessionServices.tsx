import { type ReactNode, use, useEffect } from 'react';

import { connectLive } from '@/lib/api/live';
import { features } from '@/lib/features';
import { useOnline } from '@/lib/hooks/use-online';
import { ProfileContext } from '@/lib/hooks/use-profile';

/** What runs beside the screens while a user is signed in: the live connection and each feature's overlay. */
export function SessionServices(): ReactNode {
  const userId = use(ProfileContext)?.id;
  const isOnline = useOnline();
  useEffect(() => (userId && isOnline ? connectLive() : undefined), [userId, isOnline]);
  return userId ? features.map(({ Overlay }, index) => Overlay && <Overlay key={index} />) : null;
}
