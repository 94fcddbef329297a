import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/lib/adapters';
import type { Coordinates } from '@/lib/adapters/types/core';

import { usePermission } from './use-permission';
import { useProfile } from './use-profile';

export type DistanceOrigin = {
  coordinates: Coordinates | undefined;
  /** `noPosition` means that location is allowed but the phone has no fix, so the complex is used. */
  source: 'phone' | 'complex' | 'noPosition';
  /** Undefined when location is already allowed. */
  requestLocation?: () => void;
};

/** The phone's position when location is allowed, and otherwise the complex's. It is never sent to the server. */
export function useDistanceOrigin(): DistanceOrigin {
  const { location } = useAdapters();
  const complex = useProfile().membership?.complex;
  const permission = usePermission('location');
  const isAllowed = permission.status === 'granted';
  const { data: position } = useQuery({
    queryKey: ['phonePosition'],
    queryFn: async () => (await location.getPosition()) ?? null,
    enabled: isAllowed,
    networkMode: 'always',
  });
  if (!isAllowed) return { coordinates: complex, source: 'complex', requestLocation: () => void permission.request() };
  if (position) return { coordinates: position, source: 'phone' };
  return { coordinates: complex, source: position === null ? 'noPosition' : 'complex' };
}
