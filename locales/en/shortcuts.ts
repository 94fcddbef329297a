import type ko from '../ko/shortcuts';
import type { Translation } from '../translation';

export default {
  collapse: 'Less',
  edit: 'Edit shortcuts',
  subtitle: 'Choose up to {{count}} functions, in the order that Home shows them',
  chosen: 'Shown on Home',
  noneChosen: 'Choose the functions that you use most below.',
  full: 'Remove one first. You can choose up to {{count}}.',
  reset: 'Reset',
  removeNamed: 'Remove {{name}}',
  groups: {
    living: 'My home',
    parking: 'Parking and charging',
    booking: 'Bookings',
    office: 'Office',
    community: 'Neighbours',
    nearby: 'Nearby and benefits',
  },
} satisfies Translation<typeof ko>;
