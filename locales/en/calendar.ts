import type ko from '../ko/calendar';
import type { Translation } from '../translation';

export default {
  title: 'Calendar',
  subtitle: 'Complex events and your own dates',
  consoleDescription: 'Events, moves and deadlines',
  monthEntries: 'In {{month}}',
  upcoming: 'Coming up',
  wholeMonth: 'Whole month',
  hasEntries: 'has entries',
  empty: 'Nothing is scheduled',
  emptyMessage: 'Events, your bookings and deadlines appear here.',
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
    voteDeadline: 'Vote closes',
    fireInspectionDue: 'Fire self-inspection due',
    repairVisit: 'Repair visit',
    visitor: 'Visitor',
    feeDue: 'Maintenance fee due',
  },
} satisfies Translation<typeof ko>;
