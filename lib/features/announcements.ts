import type { Feature } from './types';

export const announcements: Feature = {
  shortcuts: [
    {
      href: '/notices',
      label: 'notices.title',
      icon: 'bullhorn-outline',
      tone: 'primary',
      group: 'office',
      access: ['incoming', 'resident'],
    },
    {
      href: '/broadcasts',
      label: 'broadcasts.title',
      icon: 'volume-high',
      tone: 'warning',
      group: 'office',
      access: ['resident'],
    },
    {
      href: '/calendar',
      label: 'calendar.title',
      icon: 'calendar-month-outline',
      tone: 'info',
      group: 'office',
      access: ['incoming', 'resident'],
    },
  ],
  consoleRows: [
    {
      href: '/broadcasts',
      label: 'broadcasts.title',
      description: 'broadcasts.consoleDescription',
      icon: 'bullhorn-outline',
      tone: 'primary',
      group: 'announce',
      access: ['guard', 'manager'],
    },
    {
      href: '/notices',
      label: 'notices.title',
      description: 'notices.consoleDescription',
      icon: 'text-box-outline',
      tone: 'info',
      group: 'announce',
      access: ['guard', 'manager'],
    },
    {
      href: '/calendar',
      label: 'calendar.title',
      description: 'calendar.subtitle',
      icon: 'calendar-month-outline',
      tone: 'warning',
      group: 'announce',
      access: ['guard', 'manager'],
    },
  ],
};
