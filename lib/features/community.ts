import type { Destination, Feature } from './types';

const complaints: Omit<Destination, 'access'> = {
  href: '/complaints',
  label: 'complaints.title',
  icon: 'wrench-outline',
  tone: 'danger',
};
const reports: Destination = {
  href: '/manager/reports',
  label: 'moderation.cases.title',
  icon: 'flag-outline',
  tone: 'warning',
  access: ['manager'],
};

export const community: Feature = {
  shortcuts: [
    { ...complaints, group: 'office', access: ['resident'] },
    {
      href: '/posts',
      label: 'board.title',
      icon: 'forum-outline',
      tone: 'info',
      group: 'community',
      access: ['resident'],
    },
    {
      href: '/market',
      label: 'market.title',
      icon: 'basket-outline',
      tone: 'warning',
      group: 'community',
      access: ['resident'],
    },
    {
      href: '/chats',
      label: 'market.chats.title',
      icon: 'chat-outline',
      tone: 'primary',
      group: 'community',
      access: ['resident'],
    },
  ],
  queueTiles: [
    { ...complaints, name: 'complaints', access: ['manager'] },
    { ...reports, name: 'reportCases' },
  ],
  consoleRows: [{ ...complaints, description: 'complaints.guardSubtitle', group: 'daily', access: ['guard'] }],
};
