import type { Feature } from './types';

export const bookings: Feature = {
  shortcuts: [
    {
      href: '/facilities',
      label: 'facilities.title',
      icon: 'dumbbell',
      tone: 'primary',
      group: 'booking',
      access: ['resident'],
    },
    {
      href: '/moves',
      label: 'moves.shortcut',
      icon: 'truck-outline',
      tone: 'info',
      group: 'booking',
      access: ['incoming', 'resident'],
    },
  ],
  queueTiles: [
    {
      name: 'slotApprovals',
      href: '/manager/moves',
      label: 'moves.queueTitle',
      icon: 'truck-outline',
      tone: 'info',
      access: ['manager'],
    },
  ],
  consoleRows: [
    {
      href: '/facilities',
      label: 'facilities.manageTitle',
      description: 'facilities.manageSubtitle',
      icon: 'dumbbell',
      tone: 'primary',
      group: 'daily',
      access: ['manager'],
    },
  ],
};
