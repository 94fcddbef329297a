import type ko from '../ko/home';
import type { Translation } from '../translation';

export default {
  callOffice: 'Call the office',
  plateSearch: 'Check a plate',
  managerTitle: 'Management office',
  guardTitle: 'Guard room',
  oldestItem: 'Oldest: {{age}}',
  queueWaiting: 'Needs attention',
  queueEmpty: 'Nothing is waiting',
  consoleGroups: {
    daily: 'Daily work',
    announce: 'Announce',
    residents: 'Residents and households',
    setup: 'Complex setup',
  },
} satisfies Translation<typeof ko>;
