import { formatDistance } from '@/lib/utils/proximity';

/** Such as "90m · 소아청소년과". Either part can be missing. */
export function formatPlaceSummary({
  specialty,
  distanceMeters,
}: {
  specialty: string;
  distanceMeters?: number;
}): string {
  return [distanceMeters !== undefined && formatDistance(distanceMeters), specialty].filter(Boolean).join(' · ');
}
