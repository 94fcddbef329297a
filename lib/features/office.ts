import type { Feature } from './types';

export const office: Feature = {
  queueTiles: [
    {
      name: 'memberApprovals',
      href: '/manager/members',
      label: 'members.approvals',
      icon: 'account-check-outline',
      tone: 'primary',
      access: ['manager'],
    },
  ],
  consoleRows: [
    {
      href: '/manager/members',
      label: 'members.title',
      description: 'members.subtitle',
      icon: 'account-group-outline',
      tone: 'primary',
      group: 'residents',
      access: ['manager'],
    },
  ],
};
