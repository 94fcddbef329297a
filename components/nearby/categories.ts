import type { IconName } from '@/components/ui';
import { PlaceCategory } from '@/lib/api/generated/madang.schemas';
import { i18n } from '@/lib/i18n';
import type { Tone } from '@/lib/theme';

export const categoryStyles: Record<PlaceCategory, { icon: IconName; tone: Tone }> = {
  hospital: { icon: 'hospital-box-outline', tone: 'primary' },
  academy: { icon: 'school-outline', tone: 'info' },
  shop: { icon: 'storefront-outline', tone: 'warning' },
};

export function listCategoryOptions(): { value: PlaceCategory; label: string }[] {
  return Object.values(PlaceCategory).map((value) => ({ value, label: i18n.t(`nearby.categories.${value}`) }));
}

/** The category that a route parameter names, or the first one. */
export function parseCategory(parameter: string | undefined): PlaceCategory {
  return Object.values(PlaceCategory).find((category) => category === parameter) ?? 'hospital';
}
