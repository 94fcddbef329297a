import type ko from '../ko/community';
import type { Translation } from '../translation';

export default {
  subtitle: 'For verified neighbours',
  formerResident: 'Former resident',
  official: 'Office',
  edited: 'Edited',
  search: 'Search',
  closeSearch: 'Close search',
  send: 'Send',
  photos: 'Photos',
  nicknameHint: 'Neighbours see only your nickname',
  draftHint: 'Saved as you type',
  draftOfflineHint: 'Your draft is kept. Send it once you are back online.',
  draftRestored: 'Your draft was restored',
  discardDraft: 'Discard draft',
  deleteTitle: 'Delete this?',
  deleteMessage: 'Neighbours will no longer see it. This cannot be undone.',
  errors: {
    id_in_use: 'Your earlier version was already sent. To send this one too, press again.',
  },
} satisfies Translation<typeof ko>;
