import type { TFunction } from 'i18next';

export function formatArea(area: number): string {
  return `${Number(area.toFixed(2))}㎡`;
}

/** "12층 · 84.97㎡", without the values that are missing. */
export function formatMeasurements(t: TFunction, { floor, area }: { floor?: number; area?: number }): string {
  return [floor !== undefined && t('units.floorValue', { floor }), area !== undefined && formatArea(area)]
    .filter(Boolean)
    .join(' · ');
}
