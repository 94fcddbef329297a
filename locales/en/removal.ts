import type ko from '../ko/removal';
import type { Translation } from '../translation';

export default {
  title: 'Delete this?',
} satisfies Translation<typeof ko>;
