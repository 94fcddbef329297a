import type { Access } from '@/lib/api/generated/madang.schemas';

import type { Destination, Feature } from './types';

const households: Access[] = ['incoming', 'resident'];
const staff: Access[] = ['guard', 'manager'];

const destinations = {
  notices: { href: '/notices', label: 'notices.title', icon: 'bullhorn-outline', tone: 'primary' },
  broadcasts: { href: '/broadcasts', label: 'broadcasts.title', icon: 'volume-high', tone: 'warning' },
  calendar: { href: '/calendar', label: 'calendar.title', icon: 'calendar-month-outline', tone: 'info' },
} satisfies Record<string, Omit<Destination, 'access'>>;

export const announcements: Feature = {
  shortcuts: [
    { ...destinations.notices, group: 'office', access: households },
    { ...destinations.broadcasts, group: 'office', access: ['resident'] },
    { ...destinations.calendar, group: 'office', access: households },
  ],
  consoleRows: [
    {
      ...destinations.broadcasts,
      description: 'broadcasts.consoleDescription',
      group: 'announce',
      access: ['manager'],
    },
    { ...destinations.broadcasts, description: 'broadcasts.subtitle', group: 'announce', access: ['guard'] },
    { ...destinations.notices, description: 'notices.consoleDescription', group: 'announce', access: ['manager'] },
    { ...destinations.notices, description: 'notices.readerDescription', group: 'announce', access: ['guard'] },
    { ...destinations.calendar, description: 'calendar.consoleDescription', group: 'announce', access: staff },
  ],
};
