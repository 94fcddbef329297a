import type ko from '../ko/households';
import type { Translation } from '../translation';

export default {
  statuses: {
    current: 'Current household',
    incoming: 'Incoming household',
  },
  moveIn: 'Move-in',
  moveInUnknown: 'Not set',
  moveInTitle: 'Change move-in',
  moveInSummary: {
    current: 'The household sees fees from this month on',
    incoming: "The current household's move-out follows this date",
  },
  call: 'Call',
  setRelation: 'Confirm as: {{relation}}',
  invite: 'Create an invitation code',
  inviteTitle: 'Create a new code?',
  inviteMessage: 'An earlier code for this household stops working.',
  formerMembersWarning:
    'This household still holds the fees, vehicles and complaints of its former members. If another family lives here, move it out before you invite them.',
  transfer: 'Move to another unit',
  transferHint: 'The new unit must have no members. No one has to register again.',
  transferConfirmTitle: 'Move them to {{unit}}?',
  transferConfirmMessage: 'Both units start a new household today.',
  transferSubmit: 'Move household',
  transferred: 'Household moved',
  moveOut: 'Move the household out',
  memberMoveOut: 'End this membership',
  cancelMoveIn: 'Cancel the move-in',
  cancelMoveInMessage: 'The incoming members lose access. The current household keeps its move-out date.',
  cancelMoveOut: 'Cancel the move-out',
  moveOutCancelled: 'Move-out cancelled',
  timing: 'When?',
  timings: {
    now: 'Now',
    date: 'On a date',
  },
  moveOutDate: 'Move-out date',
  moveOutDateHint: 'Access ends when this date begins. Choose the day after the move to cover moving day.',
  consequence: {
    household:
      'Every member loses access, and their vehicles, passes and bookings end. The next household sees none of it.',
    member: 'Only this member loses access. The household continues.',
  },
  moveOutConfirmTitle: 'Move out now?',
  moveOutConfirmMessage: 'Access for {{subject}} ends at once. This cannot be undone.',
  moveOutSubmit: 'Move out',
  moveOutSchedule: 'Schedule the move-out',
  movedOut: 'Move-out saved',
  errors: {
    invalid_move_out_date: 'Choose a date within a year from today',
    invalid_move_in_date: 'This move-in date is out of range',
    next_household_scheduled: 'Another household is moving in. Change or cancel its date first.',
    household_not_moved_in: 'This household has not moved in yet',
    same_unit: 'This is their current unit',
    unit_occupied: 'That unit has members. Move them out first.',
    move_in_date_exists: 'The move-in month is already set',
  },
  auditActions: {
    household_moved_out: 'Moved a household out',
    member_moved_out: 'Ended a membership',
    move_out_cancelled: 'Cancelled a move-out',
    household_transferred: 'Moved a household to another unit',
    move_in_date_changed: 'Changed a move-in date',
  },
} satisfies Translation<typeof ko>;
