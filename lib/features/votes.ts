import type { Feature } from './types';

const destination = { href: '/votes', label: 'votes.title', icon: 'vote-outline', tone: 'warning' } as const;

export const votes: Feature = {
  shortcuts: [{ ...destination, group: 'office', access: ['resident'] }],
  queueTiles: [
    { ...destination, name: 'countingVotes', href: '/votes?phase=closed', label: 'votes.queue', access: ['manager'] },
  ],
  consoleRows: [{ ...destination, description: 'votes.consoleDescription', group: 'announce', access: ['manager'] }],
};
