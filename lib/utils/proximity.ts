import type { Coordinates } from '@/lib/adapters/types/core';

import { getDistanceMeters } from './distance';

export type WithDistance<Item> = Item & { distanceMeters?: number };

export function addDistance<Item extends Partial<Coordinates>>(
  item: Item,
  origin: Coordinates | undefined,
): WithDistance<Item> {
  const { latitude, longitude } = item;
  if (!origin || latitude === undefined || longitude === undefined) return item;
  return { ...item, distanceMeters: getDistanceMeters(origin, { latitude, longitude }) };
}

/** Nearest first. Items without coordinates come last, in their original order. */
export function sortByDistance<Item extends Partial<Coordinates>>(
  items: Item[],
  origin: Coordinates | undefined,
): WithDistance<Item>[] {
  const getSortKey = (item: WithDistance<Item>): number => item.distanceMeters ?? Number.MAX_VALUE;
  return items.map((item) => addDistance(item, origin)).sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** "80m" in steps of ten below a kilometre, then "1.2km". */
export function formatDistance(meters: number): string {
  const rounded = Math.max(10, Math.round(meters / 10) * 10);
  return rounded < 1000 ? `${rounded}m` : `${(meters / 1000).toFixed(1)}km`;
}
