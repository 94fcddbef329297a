import type { Feature } from './types';

export const votes: Feature = {
  shortcuts: [
    {
      href: '/votes',
      label: 'votes.title',
      icon: 'vote-outline',
      tone: 'warning',
      group: 'office',
      access: ['resident'],
    },
  ],
  queueTiles: [
    {
      name: 'countingVotes',
      href: '/votes?phase=closed',
      label: 'votes.queue',
      icon: 'vote-outline',
      tone: 'primary',
      access: ['manager'],
    },
  ],
  consoleRows: [
    {
      href: '/votes',
      label: 'votes.title',
      description: 'votes.consoleDescription',
      icon: 'vote-outline',
      tone: 'primary',
      group: 'announce',
      access: ['manager'],
    },
  ],
};
