import type ko from '../ko/calendar';
import type { Translation } from '../translation';

export default {
  title: 'Calendar',
  subtitle: 'Complex schedules and your bookings',
  monthEntries: 'In {{month}}',
  wholeMonth: 'Whole month',
  hasEntries: 'has entries',
  empty: 'Nothing is scheduled',
  blocks: {
    am: 'Morning',
    pm: 'Afternoon',
  },
  kinds: {
    notice: 'Complex schedule',
    booking: 'Facility booking',
    move: 'Your move',
    inspection: 'Your inspection',
    elevator: 'Elevator reserved for a move',
    ladderTruck: 'Ladder truck for a move',
    feeDue: 'Maintenance fee due',
  },
} satisfies Translation<typeof ko>;
