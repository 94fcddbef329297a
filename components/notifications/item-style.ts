import type { IconName } from '@/components/ui';
import type { InboxItem } from '@/lib/api/generated/madang.schemas';
import { features } from '@/lib/features';
import type { Tone } from '@/lib/theme';
import { getLinkSection } from '@/lib/utils/link-section';

import { categoryStyles } from './category-styles';

/** The icon of the shortcut that the item's link belongs to, or else of its category. */
export function getItemStyle({ link, category }: InboxItem): { icon: IconName; tone: Tone } {
  const shortcuts = features.flatMap((feature) => feature.shortcuts ?? []);
  const shortcut = shortcuts.find(({ href }) => getLinkSection(href) === getLinkSection(link));
  const { icon, tone } = shortcut ?? categoryStyles[category];
  return { icon, tone };
}
