import type ko from '../ko/doors';
import type { Translation } from '../translation';

export default {
  chooseDoor: 'Which door?',
  elevatorCalled: 'Elevator called for floor {{floor}}',
  status: {
    idle: 'Open door',
    opening: 'Opening',
    opened: 'Opened',
    failed: 'Tap to open',
  },
} satisfies Translation<typeof ko>;
