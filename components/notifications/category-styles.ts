import type { IconName } from '@/components/ui';
import type { NotificationCategory } from '@/lib/api/generated/madang.schemas';
import type { Tone } from '@/lib/theme';

export const categoryStyles: Record<NotificationCategory, { icon: IconName; tone: Tone }> = {
  notices: { icon: 'bullhorn-outline', tone: 'primary' },
  events: { icon: 'calendar-star', tone: 'info' },
  household: { icon: 'home-outline', tone: 'warning' },
  community: { icon: 'forum-outline', tone: 'success' },
  benefits: { icon: 'tag-outline', tone: 'danger' },
};
