import type { Coordinates } from '@/lib/adapters/types/core';

const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.latitude)) * Math.cos(toRadians(to.latitude)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
